import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { InputBox } from '../../components/form/InputBox';
import { IconButton } from '../../components/IconButton';
import { DraftThumbnails } from '../../components/media/DraftThumbnails';
import { PhotoDraftSheets } from '../../components/media/PhotoDraftSheets';
import { Notice } from '../../components/Notice';
import { findMessageProblem } from '../../domain/chat/message-input';
import { getThreadPhotoKey } from '../../domain/media-keys';
import { MAX_MESSAGE_LENGTH } from '../../domain/schemas/chat';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLanguage } from '../../hooks/useLanguage';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { useRunAction } from '../../hooks/useRunAction';
import { sendMessage } from '../../redux/chat/chat-thunks';
import { selectCurrentUser } from '../../redux/session/session-selectors';
import { radius, spacing, TOUCH_TARGET } from '../../themes/tokens';

interface ComposerProps {
  threadId: string;
  onSent(): void;
}

export function Composer({ threadId, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const runAction = useRunAction();
  const sender = useAppSelector(selectCurrentUser);
  const [text, setText] = useState('');
  const photoDraft = usePhotoDraft({
    sources: ['camera', 'gallery'],
    maxCount: 1,
    isStamped: false,
    createKey: fileName => getThreadPhotoKey(account, threadId, fileName),
  });
  const input = { text, photoPath: photoDraft.photoKeys[0] ?? null };
  const problem = findMessageProblem(input);
  const guard = useDiscardGuard(problem !== 'empty');

  function submitMessage(): void {
    if (!sender) {
      return;
    }
    // Clears in the same tick as the save, so that a second tap finds nothing to send.
    void runAction(dispatch => {
      dispatch(sendMessage(threadId, sender, input));
      setText('');
      photoDraft.clearPhotos();
      onSent();
    });
  }

  return (
    <>
      {input.photoPath !== null && <DraftThumbnails draft={photoDraft} />}
      {problem === 'too_long' && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={t('chat.tooLong', {
            limit: MAX_MESSAGE_LENGTH.toLocaleString(language),
          })}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon={Camera}
          label={t('media.addPhoto')}
          disabled={photoDraft.isFull || photoDraft.isBusy}
          onPress={photoDraft.requestPhoto}
          style={styles.button}
        />
        <InputBox
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={setText}
          hasError={problem === 'too_long'}
          style={styles.inputBox}
          inputStyle={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('common.send')}
          variant="primary"
          disabled={problem !== null || photoDraft.isBusy || !sender}
          onPress={submitMessage}
          style={styles.button}
        />
      </View>
      <PhotoDraftSheets draft={photoDraft} />
      <DiscardSheet guard={guard} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  // Centres a button on one line of the input, whose border adds 4 points.
  button: { marginBottom: 2 },
  inputBox: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: radius.sheet },
  input: { maxHeight: 120 },
});
