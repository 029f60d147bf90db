export const en = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    openSettings: 'Open Settings',
    optional: 'Optional',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
    search: 'Search',
    clearSearch: 'Clear search',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered has not been saved.'
  },
  tabs: {
    position: 'Tab {{position}} of {{total}}',
    pets: 'Pets',
    timeline: 'Timeline',
    settings: 'Settings'
  },
  species: { dog: 'Dog', cat: 'Cat' },
  coverType: { flea: 'Flea', tick: 'Tick', heartworm: 'Heartworm' },
  status: {
    protected: 'Protected',
    expiringSoon: 'Expiring Soon',
    overdue: 'Overdue',
    noRecord: 'No record'
  },
  due: {
    today: 'Due today',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    daysLate_one: '{{count}} day late',
    daysLate_other: '{{count}} days late',
    next: 'Next due {{date}}',
    past: 'Was due {{date}}',
    until: 'Until {{date}}',
    ended: 'Ended {{date}}',
    nextPet: 'Next: {{name}}, {{date}}'
  },
  summary: {
    overdue_one: '{{name}} is {{count}} day overdue',
    overdue_other: '{{name}} is {{count}} days overdue',
    dueToday: '{{name}} is due today',
    dueSoon_one: '{{name}} is due in {{count}} day',
    dueSoon_other: '{{name}} is due in {{count}} days',
    protected: '{{name}} is protected until {{date}}',
    noRecord: '{{name}} has no doses yet',
    allProtected: 'All protected',
    firstDoseHint: 'Log the last dose you gave to get started'
  },
  pets: {
    addPet: 'Add pet',
    emptyTitle: 'Add your first pet',
    emptyMessage:
      'Log flea, tick and heartworm doses, and always know what is due next.',
    emptyAction: 'Add a pet',
    privacy: 'No account. Your records stay yours.'
  },
  petEditor: {
    addTitle: 'New pet',
    editTitle: 'Edit pet',
    takePhoto: 'Take photo',
    choosePhoto: 'Choose photo',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove photo',
    cameraDenied:
      'Pawrasol isn’t allowed to use the camera. You can allow it in Settings, or choose a photo instead.',
    photoFailed: 'That photo couldn’t be added. Please try again.',
    name: 'Name',
    species: 'Species',
    breed: 'Breed',
    delete: 'Delete pet',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage_zero: 'This can’t be undone.',
    deleteMessage_one:
      'This also deletes {{count}} treatment and all reminders. It can’t be undone.',
    deleteMessage_other:
      'This also deletes {{count}} treatments and all reminders. It can’t be undone.',
    deleted: '{{name}} was deleted',
    speciesTitle: 'Change the species of {{name}}?',
    speciesMessage:
      'The history stays. Products made for the other species can no longer be logged again.',
    speciesConfirm: 'Change species'
  },
  history: {
    title: 'History',
    lot: 'Lot',
    emptyTitle: 'No treatments yet',
    emptyMessage: 'Log the last dose {{name}} had, even if it was a while ago.',
    neverLogged: 'Log a dose to start tracking',
    search: 'Search history',
    searchPlaceholder: 'Note, product or lot',
    filterAll: 'All',
    filterNotes: 'With notes',
    resultCount_one: '{{count}} of {{total}} treatments',
    resultCount_other: '{{count}} of {{total}} treatments',
    noResultsTitle: 'No results',
    noResultsMessage:
      'Try another word from a note, a product or a lot number.',
    noNotesTitle: 'No notes yet',
    noNotesMessage: 'Tap “Add note” on any treatment to record how it went.',
    showAll: 'Show all treatments'
  },
  quickLog: {
    action: 'Log again today',
    done: 'Logged today',
    hint: '{{product}} for {{name}}',
    confirmation: 'Dose logged. Next due {{date}}',
    undone: 'Dose removed'
  },
  treatment: {
    log: 'Log treatment',
    editTitle: 'Edit treatment',
    product: 'Product for {{name}}',
    chooseProduct: 'Choose a product',
    dateGiven: 'Date given',
    lotNumber: 'Lot number',
    protectsUntil: 'Protects until {{date}}',
    protectionEnded: 'Protection ended {{date}}',
    saved: 'Treatment saved',
    delete: 'Delete treatment',
    deleted: 'Treatment deleted',
    secondDoseTitle: 'Log a second dose?',
    secondDoseMessage:
      '{{product}} is already logged for {{name}} on {{date}}.',
    secondDoseConfirm: 'Log second dose',
    discardDraft: 'Discard draft',
    draftRestored: 'Your draft was restored.',
    deletedElsewhere:
      'This treatment was deleted on another device. Save to keep it as a new one.',
    draftFailed:
      'Your draft can’t be kept right now. Save before you close the app.'
  },
  notes: {
    label: 'Notes',
    add: 'Add note',
    placeholder: 'How did it go?',
    limitHint: 'Optional. {{count}} of {{limit}} characters used.',
    spoken: 'Note: {{notes}}',
    lastTime: 'Last time, {{date}}',
    printed: 'Notes are printed in the PDF for your vet.',
    more: 'More',
    less: 'Less',
    addUpdate: 'Add update',
    updatePrefix: '{{date}}:',
    replaced: 'An edit on another device replaced this note:',
    replacedHint:
      'Another device replaced a note here. Open the treatment to restore it.',
    restore: 'Restore',
    phraseHint: 'Adds these words to the note',
    remaining_one: '{{count}} character left',
    remaining_other: '{{count}} characters left',
    excess_one: 'Remove {{count}} character to save. Nothing has been cut.',
    excess_other: 'Remove {{count}} characters to save. Nothing has been cut.'
  },
  phrases: {
    withFood: 'With food',
    noReaction: 'No reaction',
    vomited: 'Vomited after…',
    givenBy: 'Given by…',
    weight: 'Weight: …',
    spatOut: 'Spat some out',
    appliedToNeck: 'Applied to the neck',
    itching: 'Itching or redness',
    tired: 'Tired, ate less',
    bathed: 'Bathed or swam',
    parasitesSeen: 'Fleas or ticks seen'
  },
  products: {
    search: {
      dog: 'Search products for dogs',
      cat: 'Search products for cats'
    },
    all: { dog: 'All products for dogs', cat: 'All products for cats' },
    used: 'Used for {{name}}',
    aliases: 'Also sold as {{names}}',
    custom: 'Custom product',
    customHint: 'Copy these details from the label.',
    noResultsTitle: 'No product found',
    noResultsMessage: {
      dog: 'Only products for dogs are listed. Check the label, then add it as a custom product.',
      cat: 'Only products for cats are listed, as some dog products are toxic to cats. Check the label, then add it as a custom product.'
    },
    name: 'Product name',
    covers: 'Protects against',
    protectionDays: 'Days of protection',
    protectionDaysHint: 'From 1 to 365. One month is 30 days.',
    use: 'Use this product',
    remove: 'Remove {{product}}',
    removeTitle: 'Remove {{product}} from the list?',
    removeMessage: 'Treatments already logged with it stay in the history.',
    removeConfirm: 'Remove'
  },
  labelNotes: {
    p06: 'The label gives 8 weeks for the lone star tick (US) and the brown dog tick (Europe).',
    p11: 'Stops flea eggs from developing; does not kill adult fleas.',
    p16: 'Toxic to cats. Keep cats away from the dog until the spot is dry.',
    p18: 'Protects only while worn. Frequent bathing or swimming can shorten it.',
    p22: '60 days follows the US label. European packs say 12 weeks.',
    p23: 'The label gives 8 weeks for the American dog tick (US) and for all ticks in Canada.',
    p24: 'The label covers one tick species.',
    p27: 'Frontline Combo, sold in Europe, covers ticks for 2 weeks at most.',
    p28: 'Protects only while worn.'
  },
  timeline: {
    now: 'Now',
    emptyTitle: 'No treatments yet',
    emptyMessage:
      'Each dose you log shows here as a bar, so gaps in protection are easy to see.',
    emptyAction: 'Go to your pets'
  },
  settings: {
    reminders: 'Reminders',
    reminderTime: 'At 9:00 AM',
    remindersOff: 'Off',
    leadDays: 'Days before',
    leadDaysHint: 'How early to warn',
    increaseDays: 'Increase days',
    decreaseDays: 'Decrease days',
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' }
  },
  sync: {
    title: 'iCloud sync',
    status: {
      off: "Sync off: sign in to the device's cloud account",
      pending: 'Saved on this device, waiting for iCloud',
      synced: 'Up to date',
      storageFull:
        'iCloud is full. Your changes stay on this device until there is room.',
      accountChanged:
        'Paused, because this device now uses another iCloud account',
      failed: 'Couldn’t sync. Your records are safe on this device.'
    },
    accountAction: 'Sync with this account',
    accountTitle: 'Sync with this iCloud account?',
    accountMessage:
      'The pets and treatments on this device will be copied to it, and merged with any that are already there.',
    accountConfirm: 'Start syncing',
    skipped_one:
      '{{count}} item in iCloud couldn’t be read and was left as it is. Updating Pawrasol on all your devices may help.',
    skipped_other:
      '{{count}} items in iCloud couldn’t be read and were left as they are. Updating Pawrasol on all your devices may help.'
  },
  unlock: {
    title: 'Room for every pet',
    subtitle: 'Pay once. No subscription, no account.',
    benefits: {
      pets: {
        title: 'Unlimited pets',
        detail: 'Every dog and cat in your home'
      },
      export: {
        title: 'PDF for the vet',
        detail: 'Dates, lot numbers and notes'
      },
      widget: {
        title: 'Home screen widget',
        detail: 'See who is due next at a glance'
      }
    },
    buy: 'Buy',
    buyFor: 'Buy for {{price}}',
    priceLoading: 'Getting the price…',
    priceUnavailable:
      'The App Store didn’t send the price. Check your connection.',
    restore: 'Restore purchase',
    outcomes: {
      pending: 'Waiting for approval. Pawrasol unlocks as soon as it is given.',
      cancelled: 'Cancelled. Nothing has changed.',
      failed: 'The App Store couldn’t complete that.',
      none: 'No purchase found'
    },
    thanks: 'Unlocked. Thank you!',
    thanksDetail: 'All of this is now yours to keep.',
    continue: 'Continue',
    open: 'Unlock Pawrasol',
    purchase: 'Purchase',
    freeVersion: 'Free version. Unlock or restore',
    readOnly: 'Read-only',
    readOnlyMessage:
      'The free version covers one pet. {{name}} keeps the history and reminders, but logging and editing need the unlock.'
  },
  export: {
    title: 'Export for the vet',
    subtitle: 'PDF of the full history',
    action: 'Export',
    allPets: 'All pets',
    preview: 'PDF preview',
    share: 'Share',
    shareFailed: 'The PDF couldn’t be shared. Please try again.',
    rendering: 'Preparing the PDF…',
    failedTitle: 'The PDF couldn’t be made',
    failedMessage: 'Check that your device has free space, then try again.',
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Log a treatment, and it will be here for your vet.',
    lockedTitle: 'The whole history, ready for your vet',
    lockedMessage:
      'Every dose, lot number and note in one clear PDF. It comes with the one-time unlock.'
  },
  report: {
    title: 'Flea, tick and heartworm record',
    printed: 'Printed {{date}}',
    nextDue: 'Next due',
    treatments: 'Treatments',
    treatmentsContinued: '{{name}}: treatments, continued',
    continued: '(continued)',
    untreated: '{{name}} ({{kind}}): no treatments logged',
    columns: {
      protection: 'Protection',
      nextDue: 'Next due',
      status: 'Status',
      product: 'Product',
      date: 'Date',
      lot: 'Lot',
      notes: 'Notes',
      protectsUntil: 'Protects until'
    }
  },
  about: {
    title: 'About Pawrasol',
    version: 'Version {{version}}',
    privacy: {
      title: 'Your records stay yours',
      detail:
        'They are kept on your devices and in your iCloud. There is no account, and we collect nothing.'
    },
    advice: {
      title: 'The label and your vet come first',
      detail:
        'Pawrasol shows what you have logged. It doesn’t give dosing advice.'
    },
    products: {
      title: 'Labels differ by country',
      detail: 'If your pack gives another duration, add it as a custom product.'
    }
  },
  widget: {
    allProtected: 'All protected',
    lockedTitle: 'Widget locked',
    lockedDetail: 'Tap to unlock',
    emptyTitle: 'No doses yet',
    emptyDetail: 'Tap to log one',
    dueDate: 'Due {{date}}'
  },
  notification: {
    title: {
      flea: '{{name}}: flea dose due {{date}}',
      tick: '{{name}}: tick dose due {{date}}',
      heartworm: '{{name}}: heartworm dose due {{date}}'
    },
    body: 'Last logged: {{product}}, {{date}}'
  },
  banners: {
    permissionDenied:
      'Reminders are off because notifications aren’t allowed for Pawrasol.',
    widgetFailure: 'The widget couldn’t be updated.',
    reminderFailure: 'Your reminders couldn’t be updated.',
    skippedRecords:
      'Some saved records couldn’t be read. They have been left untouched, and the rest are shown.'
  },
  validation: {
    petNameRequired: 'Enter your pet’s name.',
    petNameTooLong: 'A name can have up to 40 characters.',
    breedTooLong: 'A breed can have up to 60 characters.',
    productRequired: 'Choose the product you gave.',
    dateInFuture: 'The date can’t be in the future.',
    dateInvalid: 'Choose a date from 1990 onwards.',
    lotNumberTooLong: 'A lot number can have up to 30 characters.',
    notesTooLong: 'A note can have up to 500 characters.',
    productNameRequired: 'Enter the product’s name.',
    productNameTooLong: 'A product name can have up to 60 characters.',
    coversRequired: 'Choose at least one.',
    protectionDaysInvalid: 'Enter a whole number from 1 to 365.'
  },
  errors: {
    invalidForm: 'Not saved yet. Check the marked field.',
    saveFailed:
      'That couldn’t be saved. Check that your device has free space, then try again.',
    petDeleted: 'This pet has been deleted.',
    productUnavailable: 'This product is no longer listed for this pet.',
    storageUnreadable:
      'That can’t be saved while some records are unreadable. Close Pawrasol and open it again.',
    settingsLinkFailed:
      'Settings didn’t open. Open the Settings app and look for Pawrasol.',
    loadTitle: 'Your records didn’t open',
    loadMessage:
      'Nothing has been changed or erased. Try again, or close Pawrasol and open it again.',
    loadContinue: 'Continue without them',
    loadContinueConfirm: 'Continue',
    loadContinueTitle: 'Continue without these records?',
    loadContinueMessage:
      'Close and reopen Pawrasol first: that often brings them back. If you continue, only what is in iCloud may return.',
    renderTitle: 'Something went wrong',
    renderMessage: 'Your records are safe. Try again to go back to your pets.'
  }
} as const

type WithStringValues<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : WithStringValues<Source[Key]>
}

/** A language that lacks a key of `en` fails the type check. */
export type Translation = WithStringValues<typeof en>
