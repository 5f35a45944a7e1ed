import { lruMemoize } from '@reduxjs/toolkit';
import { splitTerms } from './searchText';
import { findSimilarTerms, isCode, type Vocabulary } from './similarTerms';

export interface SearchableProduct {
  name: string;
  sku: string;
  barcode?: string;
}

interface SearchIndex extends Vocabulary {
  /** Maps a term to the indexes of the products that have it. */
  postings: Map<string, number[]>;
  /** The first term of each product's name. */
  leadingTerms: string[];
}

/** A product's cost is the sum over the query's terms. Results are sorted by ascending cost. */
const COST = { exact: 0, prefix: 2, notLeading: 1, infix: 6, typo: 4 };

/** Returns the index of products, which is built again only when a name, SKU or barcode changes. */
export const getSearchIndex = lruMemoize(buildSearchIndex, haveSameText);

/** Returns the products that match every term of query, best first. Ties keep the order of products. */
export function searchProducts<Item extends SearchableProduct>(
  products: readonly Item[],
  query: string,
): readonly Item[] {
  if (query.trim() === '') {
    return products;
  }
  const queryTerms = splitTerms(query);
  if (queryTerms.length === 0) {
    return [];
  }
  const index = getSearchIndex(products);
  const costsByTerm = queryTerms.map(queryTerm =>
    matchLiterally(index, queryTerm),
  );
  const hasPrefixMatch = products.some((_, productIndex) =>
    costsByTerm.every(costs => costs[productIndex] <= COST.prefix),
  );
  if (!hasPrefixMatch) {
    queryTerms.forEach((queryTerm, termIndex) =>
      addTypoMatches(index, queryTerm, costsByTerm[termIndex]),
    );
  }

  const productsByCost: Item[][] = [];
  products.forEach((product, productIndex) => {
    const termCost = costsByTerm.reduce(
      (sum, costs) => sum + costs[productIndex],
      0,
    );
    if (termCost < Infinity) {
      const isLeading = index.leadingTerms[productIndex].startsWith(
        queryTerms[0],
      );
      (productsByCost[termCost + (isLeading ? 0 : COST.notLeading)] ??=
        []).push(product);
    }
  });
  return productsByCost.flat();
}

/** Returns each product's cost for queryTerm, or Infinity where none of its terms contains queryTerm. */
function matchLiterally(index: SearchIndex, queryTerm: string): Float32Array {
  const costs = new Float32Array(index.leadingTerms.length).fill(Infinity);
  for (const terms of [index.words, index.codes]) {
    for (const term of terms) {
      const offset = term.indexOf(queryTerm);
      if (offset > 0) {
        lowerCosts(index, term, costs, COST.infix);
      } else if (offset === 0) {
        lowerCosts(
          index,
          term,
          costs,
          term === queryTerm ? COST.exact : COST.prefix,
        );
      }
    }
  }
  return costs;
}

function addTypoMatches(
  index: SearchIndex,
  queryTerm: string,
  costs: Float32Array,
) {
  findSimilarTerms(index, queryTerm).forEach((term, rank) =>
    lowerCosts(index, term, costs, COST.typo + 2 * rank),
  );
}

function lowerCosts(
  index: SearchIndex,
  term: string,
  costs: Float32Array,
  cost: number,
) {
  for (const productIndex of index.postings.get(term) ?? []) {
    costs[productIndex] = Math.min(costs[productIndex], cost);
  }
}

function buildSearchIndex(products: readonly SearchableProduct[]): SearchIndex {
  const index: SearchIndex = {
    words: [],
    codes: [],
    postings: new Map(),
    leadingTerms: [],
  };
  products.forEach((product, productIndex) => {
    const nameTerms = splitTerms(product.name);
    const skuTerms = splitTerms(product.sku);
    index.leadingTerms.push(nameTerms[0] ?? '');
    // The joined SKU lets "ab123" find "AB-123".
    for (const term of new Set([
      ...nameTerms,
      ...skuTerms,
      skuTerms.join(''),
      ...splitTerms(product.barcode ?? ''),
    ])) {
      const posting = index.postings.get(term);
      if (posting) {
        posting.push(productIndex);
      } else {
        index.postings.set(term, [productIndex]);
        (isCode(term) ? index.codes : index.words).push(term);
      }
    }
  });
  return index;
}

function haveSameText(
  first: readonly SearchableProduct[],
  second: readonly SearchableProduct[],
): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every((product, index) => hasSameText(product, second[index])))
  );
}

function hasSameText(
  first: SearchableProduct,
  second: SearchableProduct,
): boolean {
  return (
    first.name === second.name &&
    first.sku === second.sku &&
    first.barcode === second.barcode
  );
}
