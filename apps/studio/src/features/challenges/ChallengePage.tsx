import { getStudioChallengeEndpoint } from '@coached/api/endpoints/studioChallenges';
import type { ReactElement } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery.ts';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { ChallengeEditor } from './editor/ChallengeEditor.tsx';

/** `/challenges/new` starts empty, or as a copy of the challenge in the `from` search parameter. */
export function ChallengePage(): ReactElement {
  const { challengeId = 'new' } = useParams();
  const [searchParams] = useSearchParams();
  const isNew = challengeId === 'new';
  const sourceId = isNew ? (searchParams.get('from') ?? '') : challengeId;
  const query = useApiQuery(
    getStudioChallengeEndpoint,
    { params: { challengeId: sourceId } },
    { enabled: sourceId !== '' },
  );

  if (sourceId === '') {
    return <ChallengeEditor saved={null} original={null} />;
  }
  return (
    <QueryContent key={challengeId} query={query}>
      {(challenge) => (
        <ChallengeEditor saved={isNew ? null : challenge} original={isNew ? challenge : null} />
      )}
    </QueryContent>
  );
}
