import * as SplashScreen from 'expo-splash-screen'
import { Component, type ReactElement, type ReactNode } from 'react'
import { Button } from '../components/button'
import { useLocale } from '../hooks/use_locale'
import { ErrorPage } from './error_page'

function RenderErrorPage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale()
  return (
    <ErrorPage
      title={t('errors.renderTitle')}
      message={t('errors.renderMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </ErrorPage>
  )
}

interface ErrorBoundaryState {
  hasError: boolean
}

/** Retry mounts the children again, which resets navigation to the Pets tab. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(): void {
    // After a failed first render, the splash screen would cover the error page.
    SplashScreen.hide()
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <RenderErrorPage onRetry={() => this.setState({ hasError: false })} />
    )
  }
}
