import type { AppPage } from './app_page'

export interface ScreenState {
  /** The default is `household`. */
  scenario?: string
  /** True for the states that stand for a whole screen. */
  isScreen?: boolean
  reachState?: (app: AppPage) => Promise<void>
}

async function openEditor(app: AppPage): Promise<void> {
  await app.openPet()
  await app.pressButton(app.t('petEditor.editTitle'))
}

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

function pressSave(app: AppPage): Promise<void> {
  return app.pressButton(app.t('common.save'))
}

const LONG_NOTE = 'Ate it with dinner and was fine all evening. '.repeat(12)

const PET_STATES: Record<string, ScreenState> = {
  pets: { isScreen: true },
  pets_empty: { scenario: 'empty', isScreen: true },
  pets_all_protected: { scenario: 'all_protected' },
  pets_no_record: { scenario: 'new_pet' },
  pets_longest_text: { scenario: 'extremes', isScreen: true },
  pets_notifications_denied: { scenario: 'notifications_denied' },
  pets_reminders_failed: { scenario: 'reminders_failed' },
  pets_damaged_record: { scenario: 'damaged_record' },
  pets_dose_logged: {
    isScreen: true,
    reachState: (app) => app.pressButton(app.t('quickLog.action'))
  },
  pets_log_failed: {
    scenario: 'save_failed',
    reachState: (app) => app.pressButton(app.t('quickLog.action'))
  },
  pet_detail: { isScreen: true, reachState: (app) => app.openPet() },
  pet_detail_overdue: { reachState: (app) => app.openPet('Miso') },
  pet_detail_empty: { scenario: 'new_pet', reachState: (app) => app.openPet() },
  pet_detail_longest_text: {
    scenario: 'extremes',
    isScreen: true,
    reachState: (app) => app.openPet('Sir')
  },
  pet_editor: { isScreen: true, reachState: openEditor },
  pet_editor_invalid: {
    scenario: 'empty',
    async reachState(app) {
      await app.pressButton(app.t('pets.emptyAction'))
      await pressSave(app)
    }
  },
  pet_editor_camera_denied: {
    scenario: 'camera_denied',
    async reachState(app) {
      await openEditor(app)
      await app.pressButton(app.t('petEditor.takePhoto'))
    }
  },
  pet_editor_photo_failed: {
    scenario: 'photo_failed',
    async reachState(app) {
      await openEditor(app)
      await app.pressButton(app.t('petEditor.choosePhoto'))
    }
  },
  pet_editor_delete: {
    isScreen: true,
    async reachState(app) {
      await openEditor(app)
      await app.pressButton(app.t('petEditor.delete'))
    }
  }
}

const TREATMENT_STATES: Record<string, ScreenState> = {
  form: { isScreen: true, reachState: (app) => app.openForm() },
  form_invalid: {
    scenario: 'new_pet',
    async reachState(app) {
      await app.openForm()
      await pressSave(app)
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
    reachState: (app) => enterNotes(app, LONG_NOTE.slice(0, 488))
  },
  form_over_limit: {
    isScreen: true,
    async reachState(app) {
      await enterNotes(app, LONG_NOTE)
      await pressSave(app)
    }
  },
  form_unbroken_note: { reachState: (app) => enterNotes(app, 'W'.repeat(500)) },
  form_save_failed: {
    scenario: 'save_failed',
    async reachState(app) {
      await app.openForm()
      await pressSave(app)
    }
  },
  form_discard: {
    async reachState(app) {
      await enterNotes(app, 'With food')
      await app.pressButton(app.t('common.cancel'))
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

const OTHER_STATES: Record<string, ScreenState> = {
  timeline_empty: {
    scenario: 'empty',
    reachState: (app) => app.openTab('timeline')
  },
  settings: { isScreen: true, reachState: (app) => app.openTab('settings') },
  load_failed: { scenario: 'load_failed', isScreen: true }
}

export const SCREEN_STATES = {
  ...PET_STATES,
  ...TREATMENT_STATES,
  ...OTHER_STATES
}

export async function openScreenState(
  app: AppPage,
  { scenario = 'household', reachState }: ScreenState
): Promise<void> {
  await app.openApp(scenario)
  await reachState?.(app)
  await app.applyFontScale()
  // Transitions and list layout complete within this time.
  await app.page.waitForTimeout(800)
}
