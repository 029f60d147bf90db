import type { DataRecord } from '../src/domain/data_record'
import { runSimulation } from './support/sync_simulation'

const RUN_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 200)
const TIMEOUT_MILLISECONDS = 60_000 + RUN_COUNT * 1000

function serializeRecord(record: DataRecord) {
  return JSON.stringify(record, Object.keys(record).sort())
}

function isSameRecord(left: DataRecord, right: DataRecord) {
  return left.kind === right.kind && left.id === right.id
}

/** Shares no code with the app's merge rules. */
function listViolations(stored: DataRecord[], writes: DataRecord[]) {
  const writtenTexts = new Set(writes.map(serializeRecord))
  const missingWrites = writes.filter((write) => {
    const record = stored.find((candidate) => isSameRecord(candidate, write))
    if (!record) return true
    return record.updatedAt === write.updatedAt
      ? write.deleted && !record.deleted
      : record.updatedAt < write.updatedAt
  })
  // The only write that sync makes itself deletes a treatment of a deleted pet.
  const isCascadedDeletion = (record: DataRecord) =>
    record.kind === 'treatment' &&
    record.deleted &&
    writes.some(({ id, deleted }) => id === record.petId && deleted)
  const unexplainedRecords = stored.filter(
    (record) =>
      !writtenTexts.has(serializeRecord(record)) && !isCascadedDeletion(record)
  )
  return { missingWrites, unexplainedRecords }
}

async function expectConvergence(seed: number) {
  const { confirmedWrites, statuses, storedRecordLists } =
    await runSimulation(seed)
  const [firstTexts, ...otherTexts] = storedRecordLists.map((records) =>
    records.map(serializeRecord).sort()
  )

  expect(otherTexts).toEqual([firstTexts, firstTexts])
  expect(statuses).toEqual(['synced', 'synced', 'synced'])
  expect(listViolations(storedRecordLists[0], confirmedWrites)).toEqual({
    missingWrites: [],
    unexplainedRecords: []
  })
}

test(
  `3 devices converge and keep every confirmed write, in ${RUN_COUNT} seeded runs`,
  async () => {
    for (let seed = 1; seed <= RUN_COUNT; seed += 1) {
      await expectConvergence(seed).catch((error: Error) => {
        throw new Error(`seed ${seed}: ${error.stack}`)
      })
    }
  },
  TIMEOUT_MILLISECONDS
)
