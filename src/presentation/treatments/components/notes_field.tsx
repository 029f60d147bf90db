import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { countTrimmedGraphemes } from '../../../domain/text'
import { MAX_NOTES_LENGTH } from '../../../domain/treatment_form'
import { AppText } from '../../components/app_text'
import { TextField } from '../../components/text_field'
import { useLocale } from '../../hooks/use_locale'
import type { ColorName } from '../../theme/tokens'
import { PhraseChips } from './phrase_chips'

const WARNING_LENGTH = MAX_NOTES_LENGTH - 50

function getCounterColor(count: number): ColorName {
  if (count > MAX_NOTES_LENGTH) return 'overdueText'
  return count >= WARNING_LENGTH ? 'expiringSoonText' : 'textSecondary'
}

interface NotesFieldProps {
  notes: string
  autoFocus: boolean
  canAddUpdate: boolean
  onChange: (notes: string) => void
}

export function NotesField({
  notes,
  autoFocus,
  canAddUpdate,
  onChange
}: NotesFieldProps): ReactElement {
  const { t } = useLocale()
  const inputRef = useRef<TextInput>(null)
  // Controlled only after a chip, until the owner moves the cursor or types.
  const [selection, setSelection] = useState<{ start: number; end: number }>()
  const count = countTrimmedGraphemes(notes)
  const excessCount = count - MAX_NOTES_LENGTH

  function appendText(nextNotes: string): void {
    onChange(nextNotes)
    setSelection({ start: nextNotes.length, end: nextNotes.length })
    // A trailing space means that the owner completes the sentence.
    if (nextNotes.endsWith(' ')) inputRef.current?.focus()
  }

  function changeText(text: string): void {
    setSelection(undefined)
    onChange(text)
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('notes.label')}
        accessory={
          <AppText aria-hidden size="caption" color={getCounterColor(count)}>
            {`${count} / ${MAX_NOTES_LENGTH}`}
          </AppText>
        }
        accessibilityHint={t('notes.limitHint', {
          count,
          limit: MAX_NOTES_LENGTH
        })}
        error={
          excessCount > 0
            ? t('notes.excess', { count: excessCount })
            : undefined
        }
        // In a long note the counter is out of view, and this line is beside the caret.
        hint={
          count >= WARNING_LENGTH
            ? t('notes.remaining', { count: MAX_NOTES_LENGTH - count })
            : undefined
        }
        placeholder={t('notes.placeholder')}
        value={notes}
        selection={selection}
        autoFocus={autoFocus}
        multiline
        // The field grows, and the page scrolls to keep the caret visible.
        scrollEnabled={false}
        style={styles.input}
        onChangeText={changeText}
        onSelectionChange={() => setSelection(undefined)}
      />
      <PhraseChips
        notes={notes}
        canAddUpdate={canAddUpdate}
        onAppend={appendText}
      />
    </>
  )
}

const styles = StyleSheet.create({ input: { minHeight: 76 } })
