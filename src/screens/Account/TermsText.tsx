import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatMonth } from '../../utils/time';

const HEADING_PREFIX = /^##\s*/;
/** A blank line, or the line break before or after a heading. */
const BLOCK_SEPARATOR = /\n\s*\n|^(##.*)$/m;
const SKELETON_LINE_WIDTHS = ['45%', '100%', '92%', '70%'] as const;

export function formatTermsVersion(terms: Schemas['Terms']): string {
  return joinDetails(
    `Version ${terms.version}`,
    formatMonth(terms.publishedAt),
  );
}

function splitBlocks(body: string): string[] {
  return body
    .split(BLOCK_SEPARATOR)
    .filter(block => block?.trim())
    .map(block => block.trim());
}

export function TermsText({ body }: { body: string }) {
  return (
    <View style={styles.text}>
      <Notice message="Kinbell tells your circle. It does not call emergency services." />
      {splitBlocks(body).map((block, index) =>
        HEADING_PREFIX.test(block) ? (
          <Text
            key={index}
            role="heading"
            variant="bodyStrong"
            style={styles.heading}
          >
            {block.replace(HEADING_PREFIX, '')}
          </Text>
        ) : (
          <Text key={index} color="textSecondary">
            {block}
          </Text>
        ),
      )}
    </View>
  );
}

export function TermsSkeleton() {
  return (
    <>
      <Skeleton height={66} />
      {[...SKELETON_LINE_WIDTHS, ...SKELETON_LINE_WIDTHS].map(
        (width, index) => (
          <Skeleton key={index} width={width} height={14} />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
