import type { Translation } from './en'

// The space before : ? and ! and inside « » is U+00A0, so it never ends a line.
export const fr: Translation = {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    dismiss: 'Ignorer',
    discard: 'Abandonner',
    keepEditing: 'Continuer la saisie',
    openSettings: 'Ouvrir Réglages',
    optional: 'Facultatif',
    retry: 'Réessayer',
    save: 'Enregistrer',
    undo: 'Annuler',
    search: 'Chercher',
    clearSearch: 'Effacer la recherche',
    dayCount_one: '{{count}} jour',
    dayCount_other: '{{count}} jours',
    discardTitle: 'Abandonner les modifications ?',
    discardMessage: 'Votre saisie n’a pas été enregistrée.'
  },
  tabs: {
    position: 'Onglet {{position}} sur {{total}}',
    pets: 'Animaux',
    timeline: 'Chronologie',
    settings: 'Réglages'
  },
  species: { dog: 'Chien', cat: 'Chat' },
  coverType: { flea: 'Puces', tick: 'Tiques', heartworm: 'Ver du cœur' },
  status: {
    protected: 'À jour',
    expiringSoon: 'Expire bientôt',
    overdue: 'En retard',
    noRecord: 'Aucun suivi'
  },
  due: {
    today: 'Aujourd’hui',
    daysLeft_one: '{{count}} jour',
    daysLeft_other: '{{count}} jours',
    daysLate_one: '{{count}} jour de retard',
    daysLate_other: '{{count}} jours de retard',
    next: 'Prévu le {{date}}',
    past: 'Échu le {{date}}',
    until: 'Jusqu’au {{date}}',
    ended: 'Échu le {{date}}',
    nextPet: 'À venir : {{name}}, {{date}}'
  },
  summary: {
    overdue_one: '{{name}} : {{count}} jour de retard',
    overdue_other: '{{name}} : {{count}} jours de retard',
    dueToday: '{{name}} : dose aujourd’hui',
    dueSoon_one: '{{name}} : dose dans {{count}} jour',
    dueSoon_other: '{{name}} : dose dans {{count}} jours',
    protected: '{{name}} est à jour jusqu’au {{date}}',
    noRecord: '{{name}} : aucune dose notée',
    allProtected: 'Tout est à jour',
    firstDoseHint: 'Notez la dernière dose pour commencer'
  },
  pets: {
    addPet: 'Nouvel animal',
    emptyTitle: 'Ajoutez votre premier animal',
    emptyMessage:
      'Notez les doses contre les puces, les tiques et le ver du cœur, et ne manquez plus aucune échéance.',
    emptyAction: 'Ajouter un animal',
    privacy: 'Sans compte. Vos données restent à vous.'
  },
  petEditor: {
    addTitle: 'Nouvel animal',
    editTitle: 'Modifier l’animal',
    takePhoto: 'Appareil photo',
    choosePhoto: 'Mes photos',
    addPhoto: 'Ajouter une photo',
    removePhoto: 'Retirer la photo',
    cameraDenied:
      'Pawrasol n’a pas accès à l’appareil photo. Autorisez-le dans Réglages, ou choisissez une photo existante.',
    photoFailed: 'Impossible d’ajouter cette photo. Veuillez réessayer.',
    name: 'Nom',
    species: 'Espèce',
    breed: 'Race',
    delete: 'Supprimer l’animal',
    deleteTitle: 'Supprimer {{name}} ?',
    deleteMessage_zero: 'Cette action est définitive.',
    deleteMessage_one:
      '{{count}} traitement et tous les rappels seront aussi supprimés. Cette action est définitive.',
    deleteMessage_other:
      '{{count}} traitements et tous les rappels seront aussi supprimés. Cette action est définitive.',
    deleted: 'Fiche supprimée : {{name}}',
    speciesTitle: 'Changer l’espèce pour {{name}} ?',
    speciesMessage:
      'L’historique est conservé. Les produits destinés à l’autre espèce ne seront plus proposés.',
    speciesConfirm: 'Changer l’espèce'
  },
  history: {
    title: 'Historique',
    lot: 'Lot',
    emptyTitle: 'Aucun traitement',
    emptyMessage:
      'Notez la dernière dose donnée à {{name}}, même si elle date un peu.',
    neverLogged: 'Notez une dose pour commencer le suivi',
    search: 'Rechercher dans l’historique',
    searchPlaceholder: 'Note, produit ou lot',
    filterAll: 'Tous',
    filterNotes: 'Avec note',
    resultCount_one: '{{count}} traitement sur {{total}}',
    resultCount_other: '{{count}} traitements sur {{total}}',
    noResultsTitle: 'Aucun résultat',
    noResultsMessage:
      'Essayez un autre mot d’une note, un produit ou un numéro de lot.',
    noNotesTitle: 'Aucune note',
    noNotesMessage:
      'Touchez « Ajouter une note » sur un traitement pour dire comment il s’est passé.',
    showAll: 'Voir tous les traitements'
  },
  quickLog: {
    action: 'Noter une dose',
    done: 'Noté aujourd’hui',
    hint: '{{product}} pour {{name}}',
    confirmation: 'Dose notée. Prochaine le {{date}}',
    undone: 'Dose retirée'
  },
  treatment: {
    log: 'Noter un traitement',
    editTitle: 'Traitement',
    product: 'Produit pour {{name}}',
    chooseProduct: 'Choisir un produit',
    dateGiven: 'Date de la dose',
    lotNumber: 'Numéro de lot',
    protectsUntil: 'Protège jusqu’au {{date}}',
    protectionEnded: 'Protection terminée le {{date}}',
    saved: 'Traitement enregistré',
    delete: 'Supprimer le traitement',
    deleted: 'Traitement supprimé',
    secondDoseTitle: 'Noter une deuxième dose ?',
    secondDoseMessage:
      'Le {{date}}, une dose de {{product}} est déjà notée pour {{name}}.',
    secondDoseConfirm: 'Noter la deuxième dose',
    discardDraft: 'Effacer le brouillon',
    draftRestored: 'Brouillon retrouvé.',
    deletedElsewhere:
      'Ce traitement a été supprimé sur un autre appareil. Enregistrez pour le recréer.',
    draftFailed:
      'Impossible de conserver le brouillon pour l’instant. Enregistrez avant de fermer l’app.'
  },
  notes: {
    label: 'Notes',
    add: 'Ajouter une note',
    placeholder: 'Comment ça s’est passé ?',
    limitHint: 'Facultatif. Caractères utilisés : {{count}} sur {{limit}}.',
    spoken: 'Note : {{notes}}',
    lastTime: 'La dernière fois, le {{date}}',
    printed: 'Les notes figurent dans le PDF pour le vétérinaire.',
    more: 'Plus',
    less: 'Moins',
    addUpdate: 'Ajouter un suivi',
    updatePrefix: '{{date}} :',
    replaced: 'Un autre appareil a remplacé cette note :',
    replacedHint:
      'Un autre appareil a remplacé une note. Ouvrez le traitement pour la récupérer.',
    restore: 'Récupérer',
    phraseHint: 'Ajoute ces mots à la note',
    remaining_one: '{{count}} caractère restant',
    remaining_other: '{{count}} caractères restants',
    excess_one:
      'Retirez {{count}} caractère pour enregistrer. Rien n’a été coupé.',
    excess_other:
      'Retirez {{count}} caractères pour enregistrer. Rien n’a été coupé.'
  },
  phrases: {
    withFood: 'Avec un repas',
    noReaction: 'Aucune réaction',
    vomited: 'A vomi après…',
    givenBy: 'Donné par…',
    weight: 'Poids : …',
    spatOut: 'En a recraché une partie',
    appliedToNeck: 'Appliqué sur la nuque',
    itching: 'Démangeaisons ou rougeur',
    tired: 'Fatigue, baisse d’appétit',
    bathed: 'Bain ou baignade',
    parasitesSeen: 'Puces ou tiques observées'
  },
  products: {
    search: {
      dog: 'Produits pour chiens',
      cat: 'Produits pour chats'
    },
    all: {
      dog: 'Tous les produits pour chiens',
      cat: 'Tous les produits pour chats'
    },
    used: 'Déjà donnés à {{name}}',
    aliases: 'Autre nom : {{names}}',
    custom: 'Autre produit',
    customHint: 'Recopiez les valeurs de la notice.',
    noResultsTitle: 'Aucun produit trouvé',
    noResultsMessage: {
      dog: 'Seuls les produits pour chiens sont proposés. Vérifiez la notice, puis touchez « Autre produit ».',
      cat: 'Seuls les produits pour chats sont proposés, car certains produits pour chiens leur sont toxiques. Vérifiez la notice, puis touchez « Autre produit ».'
    },
    name: 'Nom du produit',
    covers: 'Protège contre',
    protectionDays: 'Jours de protection',
    protectionDaysHint: 'De 1 à 365. Un mois compte 30 jours.',
    use: 'Utiliser ce produit',
    remove: 'Retirer {{product}}',
    removeTitle: 'Retirer {{product}} de la liste ?',
    removeMessage: 'Les traitements déjà notés restent dans l’historique.',
    removeConfirm: 'Retirer'
  },
  labelNotes: {
    p06: 'La notice indique 8 semaines pour la tique étoilée (États-Unis) et la tique brune du chien (Europe).',
    p11: 'Empêche le développement des œufs de puces, mais ne tue pas les puces adultes.',
    p16: 'Toxique pour les chats. Éloignez-les du chien tant que la zone traitée n’est pas sèche.',
    p18: 'Le collier ne protège que s’il est porté. Des bains ou baignades fréquents peuvent réduire sa durée.',
    p22: 'Les 60 jours suivent la notice américaine. Les boîtes européennes indiquent 12 semaines.',
    p23: 'La notice indique 8 semaines pour la tique américaine du chien (États-Unis) et pour toutes les tiques au Canada.',
    p24: 'La notice ne couvre qu’une espèce de tique.',
    p27: 'Frontline Combo, vendu en Europe, protège des tiques 2 semaines au plus.',
    p28: 'Le collier ne protège que s’il est porté.'
  },
  timeline: {
    now: 'Auj.',
    emptyTitle: 'Aucun traitement',
    emptyMessage:
      'Chaque dose notée devient ici une barre : les périodes sans protection se voient tout de suite.',
    emptyAction: 'Voir vos animaux'
  },
  settings: {
    reminders: 'Rappels',
    reminderTime: 'À 9 h',
    remindersOff: 'Désactivés',
    leadDays: 'Jours d’avance',
    leadDaysHint: 'Avant l’échéance',
    increaseDays: 'Ajouter un jour',
    decreaseDays: 'Retirer un jour',
    language: 'Langue',
    theme: 'Thème',
    themes: { system: 'Système', light: 'Clair', dark: 'Sombre' }
  },
  sync: {
    title: 'Synchro iCloud',
    status: {
      off: 'Synchro désactivée : connectez-vous au compte iCloud de l’appareil',
      pending: 'Enregistré sur cet appareil, en attente d’iCloud',
      synced: 'À jour',
      storageFull:
        'iCloud est plein. Vos modifications restent sur cet appareil en attendant.',
      accountChanged:
        'En pause, car cet appareil utilise un autre compte iCloud',
      failed: 'Synchro impossible. Vos données sont intactes sur cet appareil.'
    },
    accountAction: 'Utiliser ce compte',
    accountTitle: 'Synchroniser avec ce compte iCloud ?',
    accountMessage:
      'Les animaux et traitements de cet appareil y seront copiés, et réunis avec ceux qui s’y trouvent déjà.',
    accountConfirm: 'Synchroniser',
    skipped_one:
      '{{count}} élément d’iCloud est illisible et reste intact. Essayez de mettre Pawrasol à jour sur tous vos appareils.',
    skipped_other:
      '{{count}} éléments d’iCloud sont illisibles et restent intacts. Essayez de mettre Pawrasol à jour sur tous vos appareils.'
  },
  unlock: {
    title: 'De la place pour tous',
    subtitle: 'Un seul achat. Ni abonnement, ni compte.',
    benefits: {
      pets: {
        title: 'Animaux illimités',
        detail: 'Tous les chiens et chats de la maison'
      },
      export: {
        title: 'PDF pour le vétérinaire',
        detail: 'Dates, numéros de lot et notes'
      },
      widget: {
        title: 'Widget d’écran d’accueil',
        detail: 'La prochaine dose en un coup d’œil'
      }
    },
    buy: 'Acheter',
    buyFor: 'Acheter pour {{price}}',
    priceLoading: 'Recherche du prix…',
    priceUnavailable:
      'L’App Store n’a pas fourni le prix. Vérifiez votre connexion.',
    restore: 'Restaurer l’achat',
    outcomes: {
      pending:
        'En attente d’autorisation. Tout se déverrouille dès qu’elle est donnée.',
      cancelled: 'Annulé. Rien n’a changé.',
      failed: 'L’App Store n’a pas pu terminer l’opération.',
      none: 'Aucun achat trouvé'
    },
    thanks: 'Déverrouillé. Merci !',
    thanksDetail: 'Tout ceci est à vous, pour de bon.',
    continue: 'Continuer',
    open: 'Tout débloquer',
    purchase: 'Achat',
    freeVersion: 'Version gratuite. Acheter ou restaurer',
    readOnly: 'Lecture seule',
    readOnlyMessage:
      'La version gratuite couvre un animal. {{name}} garde son historique et ses rappels, mais il faut déverrouiller l’app pour noter ou modifier.'
  },
  export: {
    title: 'PDF vétérinaire',
    subtitle: 'Tout l’historique, prêt à partager',
    action: 'Exporter',
    allPets: 'Tous',
    preview: 'Aperçu du PDF',
    share: 'Partager',
    shareFailed: 'Impossible de partager le PDF. Veuillez réessayer.',
    rendering: 'Préparation du PDF…',
    failedTitle: 'Impossible de créer le PDF',
    failedMessage:
      'Vérifiez qu’il reste de l’espace sur l’appareil, puis réessayez.',
    emptyTitle: 'Rien à exporter pour l’instant',
    emptyMessage:
      'Notez un traitement : il apparaîtra ici pour votre vétérinaire.',
    lockedTitle: 'Tout l’historique, prêt pour le vétérinaire',
    lockedMessage:
      'Chaque dose, numéro de lot et note dans un PDF clair. Il fait partie de l’achat unique.'
  },
  report: {
    title: 'Suivi puces, tiques et ver du cœur',
    printed: 'Imprimé le {{date}}',
    nextDue: 'Prochaines doses',
    treatments: 'Traitements',
    treatmentsContinued: '{{name}} : traitements, suite',
    continued: '(suite)',
    untreated: '{{name}} ({{kind}}) : aucun traitement noté',
    columns: {
      protection: 'Protection',
      nextDue: 'Échéance',
      status: 'État',
      product: 'Produit',
      date: 'Date',
      lot: 'Lot',
      notes: 'Notes',
      protectsUntil: 'Protège jusqu’au'
    }
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    privacy: {
      title: 'Vos données restent à vous',
      detail:
        'Elles sont conservées sur vos appareils et dans votre iCloud. Aucun compte, et nous ne collectons rien.'
    },
    advice: {
      title: 'La notice et le vétérinaire d’abord',
      detail:
        'Pawrasol affiche ce que vous avez noté et ne donne aucun conseil de posologie.'
    },
    products: {
      title: 'Les notices varient selon les pays',
      detail:
        'Si votre boîte indique une autre durée, saisissez-la dans « Autre produit ».'
    }
  },
  widget: {
    allProtected: 'Tout est à jour',
    lockedTitle: 'Widget verrouillé',
    lockedDetail: 'Touchez pour l’activer',
    emptyTitle: 'Aucune dose',
    emptyDetail: 'Touchez pour en noter',
    dueDate: 'Échéance : {{date}}'
  },
  notification: {
    title: {
      flea: '{{name}} : dose contre les puces le {{date}}',
      tick: '{{name}} : dose contre les tiques le {{date}}',
      heartworm: '{{name}} : dose contre le ver du cœur le {{date}}'
    },
    body: 'Dernière dose notée : {{product}}, {{date}}'
  },
  banners: {
    permissionDenied:
      'Les rappels sont désactivés : les notifications ne sont pas autorisées.',
    widgetFailure: 'Le widget n’a pas pu être mis à jour.',
    reminderFailure: 'Vos rappels n’ont pas pu être mis à jour.',
    skippedRecords:
      'Certaines données enregistrées sont illisibles. Elles restent intactes, et les autres sont affichées.'
  },
  validation: {
    petNameRequired: 'Saisissez le nom de votre animal.',
    petNameTooLong: 'Le nom est limité à 40 caractères.',
    breedTooLong: 'La race est limitée à 60 caractères.',
    productRequired: 'Choisissez le produit donné.',
    dateInFuture: 'La date ne peut pas être dans le futur.',
    dateInvalid: 'Choisissez une date à partir de 1990.',
    lotNumberTooLong: 'Le numéro de lot est limité à 30 caractères.',
    notesTooLong: 'Une note est limitée à 500 caractères.',
    productNameRequired: 'Saisissez le nom du produit.',
    productNameTooLong: 'Le nom du produit est limité à 60 caractères.',
    coversRequired: 'Choisissez au moins une protection.',
    protectionDaysInvalid: 'Saisissez un nombre entier de 1 à 365.'
  },
  errors: {
    invalidForm: 'Pas encore enregistré. Vérifiez le champ signalé.',
    saveFailed:
      'Enregistrement impossible. Vérifiez qu’il reste de l’espace sur l’appareil, puis réessayez.',
    petDeleted: 'La fiche de cet animal a été supprimée.',
    productUnavailable: 'Ce produit n’est plus proposé pour cet animal.',
    storageUnreadable:
      'Enregistrement impossible tant que des données sont illisibles. Fermez Pawrasol et rouvrez-la.',
    settingsLinkFailed:
      'Impossible d’ouvrir Réglages. Ouvrez l’app Réglages et cherchez Pawrasol.',
    loadTitle: 'Impossible d’ouvrir vos données',
    loadMessage:
      'Rien n’a été modifié ni effacé. Réessayez, ou fermez Pawrasol et rouvrez-la.',
    loadContinue: 'Continuer sans elles',
    loadContinueConfirm: 'Continuer',
    loadContinueTitle: 'Continuer sans ces données ?',
    loadContinueMessage:
      'Fermez et rouvrez d’abord Pawrasol : cela suffit souvent. Si vous continuez, seul ce qui est dans iCloud pourra revenir.',
    renderTitle: 'Un problème est survenu',
    renderMessage:
      'Vos données sont intactes. Réessayez pour revenir à vos animaux.'
  }
}
