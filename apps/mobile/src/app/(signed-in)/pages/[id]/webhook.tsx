export { WebhookScreen as default } from "../../../../features/webhook/webhook-screen";
