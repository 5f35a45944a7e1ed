import type { Order } from '../../../src/shared/api/schema.generated';
import { findById, type Handlers } from './routes';
import { createMember, NOW, type FakeData } from './sampleData';

const toPage = <Item>(items: Item[]) => ({ items, nextCursor: null });

function appendRow<Row>(rows: Row[], row: Row): Row {
  rows.push(row);
  return row;
}

function removeRow(rows: { id: string }[], id: string): void {
  rows.splice(rows.indexOf(findById(rows, id)), 1);
}

function createOrderHandlers(data: FakeData): Handlers {
  const findOrder = (id: string) => findById(Object.values(data.ordersByTab).flat(), id);
  const updateOrder = (id: string, changes: Partial<Order>) => {
    const order = findOrder(id);
    return Object.assign(order, changes, { revision: order.revision + 1 });
  };
  const getMemberName = (memberId: string) => findById(data.team, memberId).name;

  return {
    'GET /orders': ({ query }) => toPage(data.ordersByTab[query.tab] ?? []),
    'GET /orders/{id}': ({ path }) => findOrder(path.id),
    'POST /orders/{id}/transition': ({ path, body }) =>
      updateOrder(path.id, { status: body.status, cancelReason: body.reason ?? null, allowedActions: [] }),
    'PUT /orders/{id}/picker': ({ path, body }) => updateOrder(path.id, { pickerId: body.memberId, pickerName: getMemberName(body.memberId) }),
    'PUT /orders/{id}/picker/me': ({ path, getAccount }) => updateOrder(path.id, { pickerName: getAccount().displayName, assignedToCaller: true }),
    'PUT /orders/{id}/driver': ({ path, body }) => updateOrder(path.id, { driverId: body.memberId, driverName: getMemberName(body.memberId) }),
    'POST /orders/{id}/extension': ({ path }) => updateOrder(path.id, {}),
    'PATCH /orders/{id}/items/{itemId}': ({ path, body }) => {
      Object.assign(findById(findOrder(path.id).items, path.itemId), body);
      return updateOrder(path.id, {});
    },
  };
}

function createProductHandlers(data: FakeData): Handlers {
  return {
    'GET /products': () => ({ ...toPage(data.products), deletedIds: [], revision: 1 }),
    'GET /products/{id}': ({ path }) => findById(data.products, path.id),
    'POST /products': ({ body }) =>
      appendRow(data.products, {
        id: `product-${body.sku}`, storeId: data.store.id, currency: data.store.currency.code, available: true, revision: 1, updatedAt: NOW, ...body,
      }),
    'PATCH /products/{id}': ({ path, body }) => Object.assign(findById(data.products, path.id), body),
    'DELETE /products/{id}': ({ path }) => removeRow(data.products, path.id),
    'POST /products/availability': ({ body }) => {
      for (const id of body.productIds) {
        findById(data.products, id).available = body.availability === 'available';
      }
      return { switchedCount: body.productIds.length };
    },
  };
}

/** Returns handlers that read `data`, and store in it what they are sent. */
export function createDataHandlers(data: FakeData): Handlers {
  return {
    ...createOrderHandlers(data),
    ...createProductHandlers(data),
    'GET /dashboard': () => ({ ...data.dashboard, store: data.store }),
    'GET /store': () => data.store,
    'PATCH /store': ({ body }) => Object.assign(data.store, body),
    'GET /hours': () => data.hours,
    'PUT /hours': ({ body }) => Object.assign(data.hours, body),
    'GET /store/automation': () => data.automation,
    'PATCH /store/automation': ({ body }) => Object.assign(data.automation, body),
    'GET /team': () => toPage(data.team),
    'POST /team': ({ body }) => appendRow(data.team, createMember(body)),
    'PATCH /team/{id}': ({ path, body }) => Object.assign(findById(data.team, path.id), body),
    'DELETE /team/{id}': ({ path }) => removeRow(data.team, path.id),
    'POST /team/{id}/invite': () => {},
    'GET /team/{id}/orders': () => toPage([]),
    'GET /wallet': () => data.wallet,
    'GET /wallet/transactions': () => toPage(data.transactions),
    'GET /reports': () => data.report,
    'GET /reports/products': () => ({ topProducts: [], unavailableProducts: [] }),
    'GET /me/push-messages': () => ({ items: [], revision: 0 }),
    'GET /support': () => toPage(data.tickets),
    'POST /support': ({ body, getAccount }) => {
      const number = data.tickets.length + 1;
      return appendRow(data.tickets, { id: `ticket-${number}`, number, accountId: getAccount().id, state: 'open', createdAt: NOW, ...body });
    },
  };
}
