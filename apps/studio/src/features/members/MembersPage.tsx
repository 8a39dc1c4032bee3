import {
  listCoachedMembersEndpoint,
  removeMemberEndpoint,
  type CoachedMember,
} from '@coached/api/endpoints/studioMembers';
import { formatCount } from '@coached/domain/text';
import { Button } from '@mantine/core';
import { SearchX, Users } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { usePagedApiQuery } from '../../api/usePagedApiQuery.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { Page } from '../../ui/Page.tsx';
import { PagedContent } from '../../ui/PagedContent.tsx';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { useCoach } from '../session/useCoach.ts';
import { MemberList } from './MemberList.tsx';

const NO_MEMBERS_STATE = {
  icon: Users,
  title: 'No members yet',
  description: 'Share your invite link, and everyone who joins shows up here.',
};

const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No members match',
  description: 'Try the start of a first or last name.',
};

export function MembersPage(): ReactElement {
  const { memberCount } = useCoach();
  const [search, setSearch] = useState('');
  const [selectedMember, setSelectedMember] = useState<CoachedMember | null>(null);
  const query = usePagedApiQuery(listCoachedMembersEndpoint, { query: { search } });
  const removeMember = useApiMutation(removeMemberEndpoint, {
    successText: 'Member removed.',
    onSuccess: () => setSelectedMember(null),
  });
  const emptyState = search.trim() === '' ? NO_MEMBERS_STATE : NO_MATCH_STATE;

  return (
    <Page
      title="Members"
      description={`${formatCount(memberCount, 'member')}, newest first.`}
      actions={
        <Button component={Link} to="/profile">
          Invite members
        </Button>
      }
    >
      <SearchInput label="Search members" onSearch={setSearch} />
      <PagedContent query={query} emptyState={<Placeholder {...emptyState} />}>
        {(members) => <MemberList members={members} onRemove={setSelectedMember} />}
      </PagedContent>
      <ConfirmDialog
        isOpen={selectedMember !== null}
        isDestructive
        title={`Remove ${selectedMember?.displayName ?? 'this member'}?`}
        confirmLabel="Remove"
        isPending={removeMember.isPending}
        onConfirm={() =>
          selectedMember && removeMember.mutate({ params: { userId: selectedMember.userId } })
        }
        onClose={() => setSelectedMember(null)}
      >
        They leave your community and can’t join it again, even with a new invite code. They keep
        their logs and their subscription. This can’t be undone.
      </ConfirmDialog>
    </Page>
  );
}
