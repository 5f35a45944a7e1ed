import { original, type Draft } from '@reduxjs/toolkit';
import type { ApiClient } from '../api/ApiClient';
import { toApiError } from '../api/ApiError';
import type {
  AvailabilityRequest,
  AvailabilityResult,
  NewProduct,
  Product,
  ProductChangePage,
  ProductUpdate,
} from '../api/schema.generated';
import {
  applyChanges,
  type ProductChanges,
  type ProductList,
} from '../products/productList';
import { ProductListCache } from '../products/ProductListCache';
import type { PickedImage } from '../services/ImagePicker';
import { baseApi } from './baseApi';
import { refreshTags } from './refreshTags';
import type { AppDispatch, AppThunk, RootState } from './store';

const PAGE_SIZE = 5000;
const MAX_IDS_PER_REQUEST = 5000;
const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

/** Fetches every page of changes. Without `sinceRevision`, that is every product. */
async function fetchChanges(
  client: ApiClient,
  sinceRevision?: number,
): Promise<ProductChanges & { revision: number }> {
  const pages: ProductChangePage[] = [];
  let cursor: string | null = null;
  do {
    const page: ProductChangePage = await client.sendRequest({
      url: '/products',
      params: { sinceRevision, cursor, limit: PAGE_SIZE },
    });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return {
    items: pages.flatMap(page => page.items),
    deletedIds: pages.flatMap(page => page.deletedIds),
    revision: pages[pages.length - 1].revision,
  };
}

async function syncProductList(
  client: ApiClient,
  listCache: ProductListCache,
  getList: () => ProductList | undefined,
): Promise<ProductList> {
  const sinceRevision = getList()?.revision;
  try {
    const changes = await fetchChanges(client, sinceRevision);
    // The list is read again, because a write may have updated it during the fetch.
    const list = getList();
    if (list?.revision === changes.revision) {
      return list;
    }
    const syncedList = {
      products: applyChanges(list?.products ?? [], changes),
      revision: changes.revision,
    };
    // The list is gone after a sign-out, and the changes alone must not be cached as a whole list.
    if (list?.revision === sinceRevision) {
      listCache.saveList(syncedList, changes, sinceRevision);
    }
    return syncedList;
  } catch (error) {
    if (toApiError(error).code === 'revision_unknown' && getList()) {
      return syncProductList(client, listCache, () => undefined);
    }
    throw error;
  }
}

/** Shows the cached list, if none is in memory, and then fetches what has changed since. */
function loadProductList(): AppThunk<Promise<ProductList>> {
  return (dispatch, getState, { cache, client }) => {
    const listCache = new ProductListCache(
      cache,
      getState().session.account?.id ?? '',
    );
    const getList = () => selectProductList(getState());
    const cachedList = getList() ? undefined : listCache.loadList();
    if (cachedList) {
      dispatch(
        productsApi.util.upsertQueryEntries(
          [{ endpointName: 'listProducts', arg: undefined, value: cachedList }],
          { keepRequestState: true },
        ),
      );
    }
    return syncProductList(client, listCache, getList);
  };
}

function selectProductList(state: RootState): ProductList | undefined {
  return productsApi.endpoints.listProducts.select()(state).data;
}

function patchProductList(changes: ProductChanges): AppThunk {
  return dispatch => {
    dispatch(
      productsApi.util.updateQueryData('listProducts', undefined, draft => {
        // Reading 50,000 products through a draft would create a proxy for each.
        const list = original(draft as Draft<ProductList>) ?? draft;
        // A copy that the list's revision already covers could bring a deleted product back.
        const items = changes.items.filter(
          item => item.revision > list.revision,
        );
        return {
          ...list,
          products: applyChanges(list.products, { ...changes, items }),
        } as typeof draft;
      }),
    );
  };
}

interface MutationLifecycle<Result> {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: Result }>;
}

/** Shows a write's result at once. A refusal usually means that the list is stale, so it is refreshed either way. */
function updateListAfter<Argument, Result>(
  getChanges: (result: Result, argument: Argument) => ProductChanges,
) {
  return (
    argument: Argument,
    { dispatch, queryFulfilled }: MutationLifecycle<Result>,
  ): Promise<void> => {
    const refreshProducts = () =>
      dispatch(refreshTags(['Product', 'Dashboard']));
    return queryFulfilled.then(({ data }) => {
      dispatch(patchProductList(getChanges(data, argument)));
      refreshProducts();
    }, refreshProducts);
  };
}

const storeSavedProduct = updateListAfter<unknown, Product>(product => ({
  items: [product],
  deletedIds: [],
}));

export const productsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listProducts: build.query<ProductList, void>({
      async queryFn(_argument, { dispatch }) {
        try {
          return { data: await (dispatch as AppDispatch)(loadProductList()) };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
      providesTags: ['Product'],
      // applyChanges already keeps unchanged products identical.
      structuralSharing: false,
    }),
    createProduct: build.mutation<Product, NewProduct>({
      query: data => ({ method: 'POST', url: '/products', data }),
      onQueryStarted: storeSavedProduct,
    }),
    updateProduct: build.mutation<
      Product,
      ProductUpdate & { productId: string }
    >({
      query: ({ productId, ...data }) => ({
        method: 'PATCH',
        url: `/products/${productId}`,
        data,
      }),
      onQueryStarted: storeSavedProduct,
    }),
    deleteProduct: build.mutation<null, string>({
      query: productId => ({ method: 'DELETE', url: `/products/${productId}` }),
      onQueryStarted: updateListAfter((_result: null, productId: string) => ({
        items: [],
        deletedIds: [productId],
      })),
    }),
    /** A null image removes the photo. */
    setProductPhoto: build.mutation<
      Product,
      { productId: string; image: PickedImage | null }
    >({
      query({ productId, image }) {
        const url = `/products/${productId}/photo`;
        if (!image) {
          return { method: 'DELETE', url };
        }
        const data = new FormData();
        image.appendTo(data, 'photo');
        return {
          method: 'PUT',
          url,
          data,
          timeout: PHOTO_UPLOAD_TIMEOUT_MS,
        };
      },
      onQueryStarted: storeSavedProduct,
    }),
    setAvailability: build.mutation<AvailabilityResult, AvailabilityRequest>({
      async queryFn({ productIds, availability }, _api, _options, sendQuery) {
        let switchedCount = 0;
        for (
          let start = 0;
          start < productIds.length;
          start += MAX_IDS_PER_REQUEST
        ) {
          const { data, error } = await sendQuery({
            method: 'POST',
            url: '/products/availability',
            data: {
              availability,
              productIds: productIds.slice(start, start + MAX_IDS_PER_REQUEST),
            },
          });
          if (error) {
            return { error };
          }
          switchedCount += (data as AvailabilityResult).switchedCount;
        }
        return { data: { switchedCount } };
      },
      onQueryStarted: updateListAfter(() => ({ items: [], deletedIds: [] })),
    }),
  }),
});

export const {
  useListProductsQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useDeleteProductMutation,
  useSetProductPhotoMutation,
  useSetAvailabilityMutation,
} = productsApi;
