import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { LANGUAGES } from '../../domain/schemas/language';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { settingsChanged } from '../../redux/settings/settings-slice';

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface LanguageSheetProps {
  visible: boolean;
  onClose(): void;
}

export function LanguageSheet(sheetProps: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useLanguage();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('settings.language')}
      options={OPTIONS}
      selectedValue={selectedLanguage}
      onSelect={language => dispatch(settingsChanged({ language }))}
    />
  );
}
