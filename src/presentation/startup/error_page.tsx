import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { EmptyState } from '../components/empty_state'
import { Header } from '../components/header'
import { ScrollBody } from '../components/screen'
import { createStylesHook } from '../theme/theme'

interface ErrorPageProps {
  title: string
  message: string
  children: ReactNode
}

/** A full page that needs no navigation, for when the app cannot start or render. */
export function ErrorPage(props: ErrorPageProps): ReactElement {
  return (
    <View style={useStyles().page}>
      <Header title="Pawrasol" />
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background }
}))
