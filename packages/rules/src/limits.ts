export const MAX_BLOCKS_PER_PAGE = 2000;
export const MAX_TITLE_CHARACTERS = 200;
export const MAX_BIO_CHARACTERS = 500;
export const MAX_TEXT_CHARACTERS = 5000;
export const MAX_URL_CHARACTERS = 2048;
export const MAX_BODY_BYTES = 1_000_000;
