import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { WrapRow } from '../../components/WrapRow';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { useFormats } from '../../hooks/useFormats';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import type { DocumentItem } from '../../hooks/usePublishedDocuments';
import { spacing } from '../../themes/tokens';

const CATEGORY_APPEARANCES = {
  payslip: { icon: Banknote, tone: 'neutral' },
  contract: { icon: FileText, tone: 'neutral' },
  briefing: { icon: ShieldAlert, tone: 'warning' },
} as const;
const CONFIRMED_APPEARANCE = { icon: ShieldCheck, tone: 'primary' } as const;

export function DocumentRow({ document, readAt }: DocumentItem): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithYear } = useFormats();
  const isTextLarge = useIsTextLarge();
  const isBriefing = document.category === 'briefing';
  const isConfirmed = isBriefing && readAt !== null;
  const appearance = isConfirmed
    ? CONFIRMED_APPEARANCE
    : CATEGORY_APPEARANCES[document.category];
  const dateText = isConfirmed
    ? t('documents.confirmedOn', {
        date: formatDateWithYear(getBerlinDate(readAt)),
      })
    : formatDateWithYear(getBerlinDate(document.publishedAt));
  const badgeLabel =
    readAt === null &&
    t(isBriefing ? 'documents.pleaseConfirm' : 'documents.new');

  return (
    <AppPressable
      aria-label={[document.title, dateText, badgeLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('Document', { documentId: document.id })
      }
      style={styles.row}
    >
      {!isTextLarge && <IconTile {...appearance} />}
      <View style={styles.texts}>
        <AppText
          android_hyphenationFrequency="normal"
          weight={readAt === null ? 'bold' : 'medium'}
        >
          {document.title}
        </AppText>
        <WrapRow>
          <AppText variant="secondary" color="textMuted">
            {dateText}
          </AppText>
          {badgeLabel && (
            <Badge
              label={badgeLabel}
              tone={isBriefing ? 'warning' : 'primary'}
            />
          )}
        </WrapRow>
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
