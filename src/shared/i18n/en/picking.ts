export const picking = {
  self: {
    start: 'Pick it myself',
    continue: 'Continue picking',
    progress: 'You’re picking',
  },
  preference: {
    substitute: 'Customer accepts a substitute',
    remove: 'No substitutes',
  },
  item: {
    found: 'Found {{foundQty}} of {{qty}}',
    substituteAtPrice: 'Substitute: {{qty}} × {{name}} at {{price}}',
    originalTotal: 'Ordered for {{amount}}',
  },
  options: {
    foundFewer: 'Found fewer',
    foundFewerHint: 'The customer pays only for what’s found.',
    substitute: 'Substitute',
    changeSubstitute: 'Change substitute',
    undo: 'Undo changes',
    pickerHint:
      'Can’t find it, or not enough? Your manager is told about unavailable items and can choose a substitute or a smaller quantity.',
    pickerLastItemHint:
      'Ask your manager first if a substitute or a smaller quantity would do.',
  },
  foundQty: {
    question: 'How many were found?',
    range: 'Enter a number from 1 to {{maxQty}}.',
  },
  substitute: {
    question_one: 'Choose a substitute for {{count}} item',
    question_other: 'Choose a substitute for {{count}} items',
    priceRule: 'The customer never pays more than {{price}} each.',
    search: 'Search all products',
    stock: '{{stock}} in stock',
    usualPrice: 'usually {{price}}',
    unitPrice: '{{price}} each',
    noSuggestionTitle: 'Nothing else in this category',
    noMatchTitle: 'No match in stock',
    emptyMessage: 'Search for another product by name, SKU or barcode.',
  },
  decision: {
    title: 'Not found',
    remove: 'Remove',
    summary_one: '{{count}} item needs your decision',
    summary_other: '{{count}} items need your decision',
  },
  changes: {
    item_unavailable: '{{name}} not found',
    item_removed: '{{name}} removed',
    item_short: '{{name}}: found {{foundQty}} of {{qty}}',
    item_substituted:
      '{{substituteQty}} × {{substituteName}} in place of {{name}}',
    item_restored: '{{name}} back as ordered',
    time_extended: '{{minutes}} minutes added',
  },
  checklist: {
    aisle: 'Aisle {{aisle}}',
    doneCount: '{{pickedCount}} of {{count}} done',
    showQueue: 'Go to my orders',
    otherItems: 'Other items',
    timeLeft: '{{minutes}} min left',
    overdue: '{{minutes}} min over',
    substituteFor: 'Substitute for {{name}}',
    scanned: '{{scannedQty}} of {{qty}} scanned',
  },
  scan: {
    label: 'Scan or type a code',
    showKeyboard: 'Show keyboard',
    hideKeyboard: 'Hide keyboard',
    results: {
      counted: '{{name}}: {{scannedQty}} of {{qty}}',
      completed: 'All scanned: {{name}}',
      surplus: 'You already have enough {{name}}.',
      unavailable:
        '{{name}} is marked unavailable. Mark it available again first.',
      wrong: 'Wrong item. {{code}} isn’t on this list.',
    },
  },
  extension: {
    title: 'Need more time?',
    readyBy: 'Ready by {{time}}',
    option: '+{{minutes}} min',
    optionLabel: 'Add {{minutes}} minutes',
  },
  delivery: {
    share: 'Send details to the driver',
    heading: '{{storeName}}: order #{{number}} for {{name}}',
    failed: 'We couldn’t open sharing. Please try again.',
  },
  automation: {
    title: 'Automation',
    subtitle: 'Let Pickbay take routine steps',
    busySection: 'When you’re busy',
    awaySection: 'When you’re away',
    footnote:
      'Changes are saved right away. An order’s timeline shows which steps were automatic.',
    autoAccept: {
      title: 'Accept orders automatically',
      description:
        'Every new order is accepted at once. You’re still notified.',
    },
    autoAssign: {
      title: 'Assign pickers automatically',
      description:
        'Each accepted order goes to the active picker with the fewest items left to pick.',
    },
    autoPause: {
      title: 'Pause when unattended',
      description:
        'After three missed orders in a row, new orders stop for the rest of the day.',
    },
  },
  unattended: {
    pausedTitle: 'We paused your store',
    pausedMessage:
      'Three orders in a row weren’t answered, so new orders are paused for the rest of today.',
    resume: 'Resume orders',
    resumed: 'Your store is no longer paused',
    offerTitle_one: '{{count}} order was missed today',
    offerTitle_other: '{{count}} orders were missed today',
    offerMessage:
      'Pause the store for the day after three missed orders in a row, so customers aren’t left waiting?',
    enable: 'Turn on',
    enabled: 'Your store will pause when unattended',
    dismiss: 'Not now',
  },
};

export const pickingErrors = {
  substitution_declined: 'The customer asked for no substitutes on this item.',
  substitute_not_available: 'That product has just run short. Choose another.',
  same_product: 'Choose a different product as the substitute.',
  exceeds_ordered: 'That’s more than the customer ordered.',
  exceeds_missing: 'A substitute can only replace the missing items.',
  too_many_changes: 'This order has been changed too many times.',
};
