import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { reportStorageFailure, useAddNote } from '../../hooks/useNotes';
import { useSharing } from '../../hooks/useSharing';
import { showToast } from '../../stores/toastStore';
import { formatExchange } from '../../utils/exchanges';
import { Chip, ChipRow } from '../buttons';

export function AnswerActions({ exchange }) {
  const navigation = useNavigation();
  const { copyText } = useSharing();
  const addNote = useAddNote();
  const [firstCitation] = exchange.citations;
  const openNotes = () => navigation.popTo('Tabs', { screen: 'Notes' });

  const saveNote = useMutation({
    mutationFn: () => addNote({ ...firstCitation, text: formatExchange(exchange) }),
    onSuccess: () => showToast(`Saved to your ${firstCitation.documentCode} notes`),
    onError: reportStorageFailure,
  });

  return (
    <ChipRow>
      <Chip
        icon="copy-outline"
        label="Copy answer"
        onPress={() => copyText(formatExchange(exchange))}
      />
      {saveNote.isSuccess ? (
        <Chip icon="checkmark" label="Saved: open Notes" onPress={openNotes} />
      ) : (
        <Chip
          icon="pencil-outline"
          label="Save as note"
          disabled={saveNote.isPending}
          onPress={() => saveNote.mutate()}
        />
      )}
    </ChipRow>
  );
}
