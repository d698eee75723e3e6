// The two differ only in what the buyer gets, which never reaches the page.
export { productView as paidLinkView } from "./product";
