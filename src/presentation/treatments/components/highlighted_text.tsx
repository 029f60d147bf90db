import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { splitByMatches } from '../../../domain/history_search'
import { createStylesHook } from '../../theme/theme'
import { fonts } from '../../theme/tokens'

interface HighlightedTextProps {
  text: string
  query?: string
}

/** Marks the matches of `query`. Place it inside an `AppText`. */
export function HighlightedText({
  text,
  query = ''
}: HighlightedTextProps): ReactElement {
  const styles = useStyles()
  return (
    <>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        )
      )}
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  match: {
    fontFamily: fonts.semibold,
    color: colors.expiringSoonText,
    backgroundColor: colors.highlight
  }
}))
