import { zodResolver } from '@hookform/resolvers/zod';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { TextField } from '../../components/form/TextField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/schemas/primitives';
import type { Shift } from '../../domain/schemas/shift';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';

const noteFormSchema = z.object({ note: noteSchema });

/** The draft outlives the sheet, so that closing it by accident loses nothing. */
export function ImportantNoteEditor({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { call, isPending } = useCallFunction('setImportantNote');
  const [isEditing, setIsEditing] = useState(false);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: '' },
  });
  const discardGuard = useDiscardGuard(isDirty);

  function openSheet(): void {
    if (!isDirty) {
      reset({ note: shift.importantNote ?? '' });
    }
    setIsEditing(true);
  }

  async function saveNote({ note }: { note: string }): Promise<void> {
    if (await call({ shiftId: shift.id, note })) {
      reset({ note });
      setIsEditing(false);
      showToast(
        t(note.trim() ? 'dispatch.note.saved' : 'dispatch.note.removed'),
      );
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Megaphone}
          tone="warning"
          title={t('dispatch.note.title')}
          subtitle={shift.importantNote ?? t('dispatch.note.none')}
          onPress={openSheet}
        />
      </ListGroup>
      <BottomSheet
        visible={isEditing}
        title={t('dispatch.note.title')}
        onClose={() => setIsEditing(false)}
        footer={
          <>
            <Button
              label={t('common.save')}
              loading={isPending}
              onPress={handleSubmit(saveNote)}
            />
            {shift.importantNote !== null && (
              <Button
                label={t('dispatch.note.remove')}
                variant="dangerText"
                disabled={isPending}
                onPress={() => saveNote({ note: '' })}
              />
            )}
          </>
        }
      >
        <Controller
          control={control}
          name="note"
          render={({ field, fieldState }) => (
            <TextField
              label={t('dispatch.note.label')}
              hint={t('dispatch.note.hint')}
              error={
                fieldState.error &&
                t('dispatch.note.tooLong', { limit: MAX_NOTE_LENGTH })
              }
              multiline
              autoFocus
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      </BottomSheet>
      <DiscardSheet guard={discardGuard} />
    </>
  );
}
