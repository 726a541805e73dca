import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { reportStorageFailure, useAddNote } from '../../hooks/useNotes';
import { useSharing } from '../../hooks/useSharing';
import { formatExchange } from '../../utils/exchanges';
import { Chip, ChipRow } from '../buttons';

const SAVED_LABEL = 'Saved in Notes';

export function AnswerActions({ exchange }) {
  const navigation = useNavigation();
  const { copyText } = useSharing();
  const addNote = useAddNote();
  const [firstCitation] = exchange.citations;
  const openNotes = () => navigation.popTo('Tabs', { screen: 'Notes' });

  const saveNote = useMutation({
    mutationFn: () => addNote({ ...firstCitation, text: formatExchange(exchange) }),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(SAVED_LABEL),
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
        <Chip
          icon="checkmark"
          trailingIcon="chevron-forward"
          label={SAVED_LABEL}
          onPress={openNotes}
        />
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
