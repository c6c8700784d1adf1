import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { getOfficeThreadId } from '../../domain/schemas/chat';
import { UserSearchList } from '../office/UserSearchList';
import type { StackScreenProps } from '../routes';

/** Lets the office open the office thread of any active employee. */
export function NewChatScreen({
  navigation,
}: StackScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('chat.newChat')} scrollable={false} padded={false}>
      <UserSearchList
        includesOfficeUsers={false}
        onSelect={userId =>
          navigation.replace('ChatThread', {
            threadId: getOfficeThreadId(userId),
          })
        }
      />
    </Screen>
  );
}
