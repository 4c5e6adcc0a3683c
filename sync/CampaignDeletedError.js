/** An edit to a campaign that no longer exists, usually because another device deleted it. */
export class CampaignDeletedError extends Error {
  constructor(id) {
    super(`Campaign "${id}" is deleted or does not exist`);
    this.name = 'CampaignDeletedError';
  }
}
