import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useTerms } from '../../hooks/useAccount';
import {
  formatTermsVersion,
  TermsSkeleton,
  TermsText,
} from '../Account/TermsText';

export function TermsOfUseScreen() {
  const termsQuery = useTerms();
  return (
    <Screen
      header={
        <BackHeader
          title="Terms of use"
          subtitle={termsQuery.data && formatTermsVersion(termsQuery.data)}
        />
      }
      onRefresh={termsQuery.refetch}
    >
      <QueryView
        query={termsQuery}
        skeleton={
          <Card>
            <TermsSkeleton />
          </Card>
        }
      >
        {({ body }) => (
          <Card>
            <TermsText body={body} />
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
