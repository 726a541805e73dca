import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSharing } from '../../hooks/useSharing';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatQuote, formatReference } from '../../utils/citations';
import { layout, spacing } from '../../utils/theme';
import { CitationChip, IconButton } from '../buttons';
import { Card } from '../cards';
import { AppText, Banner, Icon, SectionKindLabel } from '../common';
import { QuoteBlocks } from './QuoteBlocks';

/** @param {{citation: import('../../services/schema').CitationOut}} props */
export function QuoteCard({ citation }) {
  const navigation = useNavigation();
  const { isLargeText } = useWindowLayout();
  const { documentId, documentCode, revisionId, sectionId, sectionRef, page, blockIndex } =
    citation;
  const openReader = (location) => navigation.push('Reader', { documentId, ...location });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={isLargeText ? styles.stackedTitle : styles.title}>
          <SectionKindLabel kind={citation.sectionKind} />
          <AppText
            variant="bodyStrong"
            role="heading"
            aria-level={2}
            style={!isLargeText && layout.fill}
          >
            {citation.sectionTitle || sectionRef}
          </AppText>
        </View>
        {Boolean(citation.scope) && <ScopeLine scope={citation.scope} />}
      </View>
      {Boolean(citation.supersededBy) && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          title="This edition has been superseded"
          message={`${documentCode} is now at its ${citation.supersededBy} revision, so this text may have changed.`}
          actionLabel="Open the current text"
          onAction={() => openReader({ sectionRef })}
        />
      )}
      <QuoteBlocks
        blocks={citation.blocks}
        onLinkPress={(link) =>
          openReader({ documentId: link.documentId, sectionRef: link.sectionRef })
        }
        onOpenPage={(figurePage) => openReader({ revisionId, page: figurePage })}
      />
      <CitationChip
        label={`${documentCode} · ${formatReference(citation)} · p.\u00A0${page}`}
        onPress={() => openReader({ revisionId, page, sectionId, blockIndex })}
      />
      <QuoteFooter citation={citation} />
    </Card>
  );
}

function ScopeLine({ scope }) {
  return (
    <View style={styles.scope}>
      <Icon name="people-outline" size={16} />
      <AppText variant="caption" color="textMuted" style={layout.fill}>
        Applies to: {scope}
      </AppText>
    </View>
  );
}

function QuoteFooter({ citation }) {
  const { copyText, shareText } = useSharing();
  const { revisionLabel, bookPage } = citation;
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textMuted" style={layout.fill}>
        {revisionLabel} edition{bookPage ? ` · EASA\u00A0p.\u00A0${bookPage}` : ''}
      </AppText>
      <IconButton
        icon="copy-outline"
        label="Copy quote"
        size={18}
        color="textMuted"
        onPress={() => copyText(formatQuote(citation))}
      />
      <IconButton
        icon="share-outline"
        label="Share quote"
        size={18}
        color="textMuted"
        onPress={() => shareText(formatQuote(citation))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  header: { gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedTitle: { alignItems: 'flex-start', gap: spacing.sm },
  scope: { flexDirection: 'row', gap: 6 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
  },
});
