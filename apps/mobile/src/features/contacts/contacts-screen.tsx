import type { Page } from "@fingerpost/rules/page";
import { hasRight } from "@fingerpost/rules/rights";
import { Button, Screen } from "@fingerpost/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { usePage } from "../../lib/edits/use-page";
import { goToPages } from "../../lib/go-back";
import { useOnline } from "../../lib/online";
import { usePageId } from "../../lib/page-id";
import { LIST_SKELETON, PagedList } from "../../lib/paged-list";
import { QueryView } from "../../lib/query-view";
import { useUser } from "../../lib/session";
import { ContactRow } from "./contact-row";
import { ContactSheet } from "./contact-sheet";
import { FormFilter } from "./form-filter";
import { NoResponses } from "./no-responses";
import { useContacts, useExportContacts } from "./queries";

const HEADER = { title: "Contacts", scroll: false, onBack: goToPages };

export function ContactsScreen(): ReactNode {
  const page = usePage(usePageId());
  if (page.data) return <PageContacts page={page.data} />;
  return (
    <Screen {...HEADER}>
      <QueryView query={page} skeleton={LIST_SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function PageContacts({ page }: { page: Page }): ReactNode {
  const params = useLocalSearchParams<{ form?: string; contact?: string }>();
  const contacts = useContacts(page.id, params.form);
  const exporting = useExportContacts(page, params.form);
  const canExport = useOnline() && Boolean(contacts.data?.length);
  const mayManage = hasRight(page, useUser().id, "manage");
  const opened = contacts.data?.find(({ id }) => id === params.contact);

  return (
    <Screen
      {...HEADER}
      subtitle={page.title}
      banner={
        <FormFilter
          pageId={page.id}
          value={params.form}
          onChange={(form) => router.setParams({ form })}
        />
      }
      actions={
        <Button
          variant="quiet"
          size="sm"
          icon="download"
          label="Export CSV"
          disabled={!canExport}
          loading={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      }
    >
      <PagedList
        key={params.form}
        query={contacts}
        empty={<NoResponses page={page} mayShare={mayManage} />}
      >
        {(contact) => (
          <ContactRow
            contact={contact}
            timeZone={page.timeZone}
            onPress={() => router.setParams({ contact: contact.id })}
          />
        )}
      </PagedList>
      {opened && (
        <ContactSheet
          contact={opened}
          timeZone={page.timeZone}
          mayDelete={mayManage}
          onClose={() => router.setParams({ contact: undefined })}
        />
      )}
    </Screen>
  );
}
