import type { AppPage } from '../support/app_page'
import type { ScreenState } from './screen_state'

async function openPicker(app: AppPage): Promise<void> {
  await app.openForm()
  await app.openProductPicker()
}

async function openCustomProduct(app: AppPage): Promise<void> {
  await openPicker(app)
  await app.pressButton(app.t('products.custom'))
}

async function enterNotes(app: AppPage, notes: string): Promise<void> {
  await app.openForm()
  await app.getField(app.t('notes.label')).fill(notes)
}

async function searchHistory(app: AppPage, query: string): Promise<void> {
  await app.openPet()
  await app.pressButton(app.t('history.search'))
  await app.getField(app.t('history.search')).fill(query)
}

const LONG_NOTE = 'Ate it with dinner and was fine all evening. '.repeat(12)

export const TREATMENT_STATES: Record<string, ScreenState> = {
  form: { isScreen: true, reachState: (app) => app.openForm() },
  form_invalid: {
    scenario: 'new_pet',
    async reachState(app) {
      await app.openForm()
      await app.pressSave()
    }
  },
  form_edit: {
    async reachState(app) {
      await app.openPet()
      await app.pressButton(/^Bravecto Chews, /)
      await app.pressButton(app.t('notes.more'))
    }
  },
  form_date: {
    async reachState(app) {
      await app.openForm()
      await app.pressButton(new RegExp(`^${app.t('treatment.dateGiven')}`))
    }
  },
  form_draft_restored: {
    scenario: 'draft_restored',
    isScreen: true,
    reachState: (app) => app.openForm()
  },
  form_near_limit: {
    isScreen: true,
    reachState: (app) => enterNotes(app, LONG_NOTE.slice(0, 488))
  },
  form_over_limit: {
    isScreen: true,
    async reachState(app) {
      await enterNotes(app, LONG_NOTE)
      await app.pressSave()
    }
  },
  form_unbroken_note: {
    isScreen: true,
    reachState: (app) => enterNotes(app, 'W'.repeat(500))
  },
  form_save_failed: {
    scenario: 'save_failed',
    async reachState(app) {
      await app.openForm()
      await app.pressSave()
    }
  },
  form_discard: {
    async reachState(app) {
      await enterNotes(app, 'With food')
      await app.pressButton(app.t('common.cancel'))
    }
  },
  form_note_replaced: {
    scenario: 'note_replaced',
    async reachState(app) {
      await app.openPet()
      await app.pressButton(/^Heartgard Plus, /)
    }
  },
  product_picker: { isScreen: true, reachState: openPicker },
  product_picker_no_results: {
    async reachState(app) {
      await openPicker(app)
      await app.getField(app.t('products.search.dog')).fill('Milbemax')
    }
  },
  custom_product: { isScreen: true, reachState: openCustomProduct },
  custom_product_invalid: {
    async reachState(app) {
      await openCustomProduct(app)
      await app.pressButton(app.t('products.use'))
    }
  },
  search: { isScreen: true, reachState: (app) => searchHistory(app, 'vomit') },
  search_no_results: {
    isScreen: true,
    reachState: (app) => searchHistory(app, 'rash')
  }
}
