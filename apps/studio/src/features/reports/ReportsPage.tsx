import { listOpenReportsEndpoint } from '@coached/api/endpoints/studioReports';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { usePagedApiQuery } from '../../api/usePagedApiQuery.ts';
import { Page } from '../../ui/Page.tsx';
import { PagedContent } from '../../ui/PagedContent.tsx';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { RowList } from '../../ui/RowList.tsx';
import { ReportRow } from './ReportRow.tsx';

export function ReportsPage(): ReactElement {
  const query = usePagedApiQuery(listOpenReportsEndpoint, { query: {} });
  return (
    <Page title="Reports" description="Other members can see a reported item until you remove it.">
      <PagedContent
        query={query}
        emptyState={
          <Placeholder
            icon={ShieldCheck}
            title="Nothing to review"
            description="Posts and comments that your members report show up here."
          />
        }
      >
        {(reports) => (
          <RowList label="Reports" items={reports} getKey={({ id }) => id}>
            {(report) => <ReportRow report={report} />}
          </RowList>
        )}
      </PagedContent>
    </Page>
  );
}
