/** Seoul. It must match the region in functions/, because the client defaults to us-central1. */
export const FUNCTIONS_REGION = 'asia-northeast3';
