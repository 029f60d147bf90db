import type { Treatment } from '../../src/domain/treatment'
import type { SyncStatus } from '../../src/services/sync/sync_status'
import type { FakeBilling } from '../fakes/fake_billing'
import { createBiscuit } from '../sample_data/household'
import { rejectCall, stallCall, type Scenario } from './scenario'

function createBillingScenario(overrides: Partial<FakeBilling>): Scenario {
  return {
    createRecords: createBiscuit,
    isLocked: true,
    configureServices: ({ billing }) => Object.assign(billing, overrides)
  }
}

function createSyncScenario(status: SyncStatus): Scenario {
  return { configureServices: ({ syncStore }) => syncStore.setStatus(status) }
}

export const SERVICE_SCENARIOS: Record<string, Scenario> = {
  free: createBillingScenario({}),
  price_loading: createBillingScenario({ getProduct: stallCall }),
  price_unavailable: createBillingScenario({ displayPrice: undefined }),
  purchase_running: createBillingScenario({ purchaseProduct: stallCall }),
  purchase_pending: createBillingScenario({ purchaseResult: 'pending' }),
  purchase_cancelled: createBillingScenario({ purchaseResult: 'cancelled' }),
  purchase_failed: createBillingScenario({ purchaseResult: 'failed' }),
  restore_available: createBillingScenario({ hasEarlierPurchase: true }),
  refunded: {
    configureServices: ({ billing }) => (billing.status = 'revoked')
  },

  export_rendering: {
    configureServices: ({ pdfExporter }) => (pdfExporter.createPdf = stallCall)
  },
  export_failed: {
    configureServices: ({ pdfExporter }) => (pdfExporter.createPdf = rejectCall)
  },

  widget_failed: {
    configureServices: ({ widget }) => (widget.shouldFailUpdates = true)
  },

  sync_off: createSyncScenario('off'),
  sync_pending: createSyncScenario('pending'),
  sync_storage_full: createSyncScenario('storageFull'),
  sync_account_changed: createSyncScenario('accountChanged'),
  sync_failed: createSyncScenario('failed'),
  sync_skipped: {
    configureServices: ({ syncStore }) => syncStore.setSkippedCount(2)
  },
  note_replaced: {
    configureServices({ syncStore }, today) {
      const newestDose = createBiscuit(today)[1] as Treatment
      syncStore.cloud.addRecords([
        { ...newestDose, notes: 'Given by the sitter', updatedAt: Date.now() }
      ])
    }
  }
}
