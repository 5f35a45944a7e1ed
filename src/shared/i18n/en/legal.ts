// The privacy policy describes what the app and the server do. Change it together with them.
export const legal = {
  inShort: 'In short',
  Terms: {
    summary:
      'Pickbay is for partner stores and their staff. Keep your login to yourself, and your store’s details true.',
    sections: {
      scope: {
        heading: 'Who can use Pickbay',
        body: 'The marketplace that your store sells on provides this app. It invites each retailer, and retailers invite their own pickers. Your store’s partner agreement with the marketplace comes first wherever it differs from these terms.',
      },
      account: {
        heading: 'Your account',
        body: 'Your login is for you alone, and what you do to an order is recorded under your name. A retailer is responsible for who is on the store’s team, and should deactivate people who leave. The marketplace can suspend an account, which signs it out everywhere.',
      },
      orders: {
        heading: 'Orders',
        body: 'An order that isn’t accepted within 5 minutes is cancelled automatically. Once you accept an order, fulfil it or cancel it with a reason. A customer can cancel until their order is dispatched or collected. If you can’t take orders, pause the store or mark it closed.',
      },
      catalogue: {
        heading: 'Products, prices and hours',
        body: 'Customers order from the products, prices, stock and hours that you enter, so keep them correct. Upload only photos that you have the right to use.',
      },
      money: {
        heading: 'Earnings and fees',
        body: 'A completed order adds its final total to your wallet, less the marketplace’s fee for your store. The marketplace issues refunds and payouts, and each one appears in your wallet. The app itself takes no payments.',
      },
      customers: {
        heading: 'Customers’ details',
        body: 'Use a customer’s name, address and notes only to fulfil their order, and share them only with the driver who delivers it.',
      },
      availability: {
        heading: 'Connection and alerts',
        body: 'You need a connection to act on orders; offline, the app shows only its last update. On an iPhone or iPad, alerts arrive only while Pickbay is open. On Android, battery saving can delay them.',
      },
      contact: {
        heading: 'Questions',
        body: 'Sign in and choose Contact support under Help. If you can’t sign in, contact the marketplace that invited your store.',
      },
    },
  },
  Privacy: {
    summary:
      'We store what it takes to run your store’s orders. There are no ads, no analytics and no tracking.',
    sections: {
      operator: {
        heading: 'Who holds your data',
        body: 'The marketplace that your store sells on runs Pickbay’s server and is responsible for the data on it. The app sends data to that server only.',
      },
      account: {
        heading: 'Your account',
        body: 'We store your name, email address, role and store, and a one-way hash of your password, never the password itself. Each signed-in device has a session and a token for its alerts. To stop password guessing, we count recent sign-in attempts and password reset requests by email address and network address.',
      },
      store: {
        heading: 'Your store and team',
        body: 'We store the store’s hours, settings, products, product photos and wallet entries, and each team member’s name, role and phone number. Orders record who accepted, picked, changed and delivered them, and when. A product file that you import is kept until you confirm it, and for about a day if you don’t.',
      },
      customers: {
        heading: 'Customers',
        body: 'An order holds the customer’s first name, their items and notes and, for a delivery, the address. Pickbay never receives card or bank details.',
      },
      access: {
        heading: 'Who can see what',
        body: 'Retailers see their own store only. Pickers see only the orders assigned to them, without prices or addresses. The marketplace sees stores, products, orders and wallet entries, and shows your store and products to its customers. Product photos are public: anyone with a photo’s link can see it. Your support messages are stored and emailed to the support team with your name, email address and store; nobody else at your store can read them.',
      },
      device: {
        heading: 'On this device',
        body: 'The app keeps your sign-in in the device’s secure storage, your preferences and, for offline reading, a copy of your latest lists with the customer and team details that they show. Signing out removes the sign-in and the lists, and leaves a token that marks this device as one you have used. The camera, photos and files are used only when you choose one to add, and something leaves through the share sheet only when you share it. The app doesn’t read your location or contacts.',
      },
      retention: {
        heading: 'How long we keep it',
        body: 'Orders, with their customers’ details, wallet entries and support messages are the store’s business records, and aren’t deleted automatically. When a retailer removes a team member, that person can no longer sign in and their phone number and email address are erased. Their name is kept, and stays on past orders.',
      },
      rights: {
        heading: 'Your choices',
        body: 'To see, correct or delete your data, choose Contact support under Help, or contact the marketplace that invited your store. You can turn notifications off in your device’s settings.',
      },
    },
  },
};
