import { accountsModule } from "./accounts/module";
import { assistModule } from "./assist/module";
import { browserAppModule } from "./browser-app/module";
import { contactsModule } from "./contacts/module";
import { mailModule } from "./mail/module";
import { mediaModule } from "./media/module";
import { pagesModule } from "./pages/module";
import { plansModule } from "./plans/module";
import { publicPageModule } from "./public-page/module";
import { sellingModule } from "./selling/module";
import { statsModule } from "./stats/module";
import { teamModule } from "./team/module";
import { visitsModule } from "./visits/module";
import { webhooksModule } from "./webhooks/module";
import type { Module } from "./module";

export const modules: Module[] = [
  accountsModule,
  assistModule,
  browserAppModule,
  contactsModule,
  mailModule,
  mediaModule,
  pagesModule,
  plansModule,
  publicPageModule,
  sellingModule,
  statsModule,
  teamModule,
  visitsModule,
  webhooksModule,
];
