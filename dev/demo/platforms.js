/** The demo account's platforms, as `[Korean, English]`. */

export const REVU = ['레뷰', 'Revu'];
export const REVIEW_NOTE = ['리뷰노트', 'ReviewNote'];
export const DINNER_QUEEN = ['디너의여왕', 'DinnerQueen'];
export const GANGNAM = ['강남맛집', 'Gangnam Matzip'];
