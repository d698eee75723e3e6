// Pictures are immutable, so the browser's cache answers for them offline.
export { fetchAsDataUrl as sparePictureUri } from "./data-url.web";
