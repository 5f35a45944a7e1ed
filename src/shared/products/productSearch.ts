import { lruMemoize } from '@reduxjs/toolkit';
import { splitTerms } from './searchText';
import { findSimilarTerms, isCode, type Vocabulary } from './similarTerms';
import { TermScanner } from './TermScanner';

export interface SearchableProduct {
  name: string;
  sku: string;
  barcode?: string;
}

interface SearchIndex extends Vocabulary {
  /** Maps a term to the indexes of the products that have it. */
  postings: Map<string, number[]>;
  termScanner: TermScanner<number[]>;
  /** The first term of each product's name. */
  leadingTerms: string[];
}

/** A product's cost is the sum over the query's terms. Results are sorted by ascending cost. */
const COST = { exact: 0, prefix: 2, notLeading: 1, infix: 6, typo: 4 };
const CACHED_TERM_COUNT = 8;

/** Returns the index of products, which is built again only when a name, SKU or barcode changes. */
export const getSearchIndex = lruMemoize(buildSearchIndex, haveSameText);

/** A keystroke changes one term of the query, and a stock update none, so the costs of recent terms are kept. */
const getTermMatchers = lruMemoize((index: SearchIndex) => {
  const options = { maxSize: CACHED_TERM_COUNT };
  const getLiteralCosts = lruMemoize(
    (term: string) => matchLiterally(index, term),
    options,
  );
  const getTolerantCosts = lruMemoize(
    (term: string) => addTypoMatches(index, term, getLiteralCosts(term)),
    options,
  );
  return { getLiteralCosts, getTolerantCosts };
});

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
  return rankProducts(getSearchIndex(products), queryTerms).map(
    productIndex => products[productIndex],
  );
}

/** Returns the indexes of the products that match every query term, by ascending cost. */
function rankProducts(index: SearchIndex, queryTerms: string[]): number[] {
  const { getLiteralCosts, getTolerantCosts } = getTermMatchers(index);
  const literalCosts = queryTerms.map(term => getLiteralCosts(term));
  const costsByTerm = hasPrefixMatch(literalCosts)
    ? literalCosts
    : queryTerms.map(term => getTolerantCosts(term));

  const indexesByCost: number[][] = [];
  index.leadingTerms.forEach((leadingTerm, productIndex) => {
    let cost = 0;
    for (let termIndex = 0; termIndex < costsByTerm.length; termIndex++) {
      cost += costsByTerm[termIndex][productIndex];
    }
    if (cost < Infinity) {
      cost += leadingTerm.startsWith(queryTerms[0]) ? 0 : COST.notLeading;
      (indexesByCost[cost] ??= []).push(productIndex);
    }
  });
  return indexesByCost.reduce((ranked, indexes) => ranked.concat(indexes), []);
}

/** Reports whether some product matches every query term by the start of a term. */
function hasPrefixMatch([firstCosts, ...otherCosts]: Float32Array[]): boolean {
  return firstCosts.some(
    (cost, productIndex) =>
      cost <= COST.prefix &&
      otherCosts.every(costs => costs[productIndex] <= COST.prefix),
  );
}

/** Returns each product's cost for queryTerm, or Infinity where none of its terms contains queryTerm. */
function matchLiterally(index: SearchIndex, queryTerm: string): Float32Array {
  const costs = new Float32Array(index.leadingTerms.length).fill(Infinity);
  index.termScanner.forEachMatch(queryTerm, (productIndexes, position) =>
    lowerCosts(costs, productIndexes, COST[position]),
  );
  return costs;
}

/** Returns a copy of literalCosts that also matches the terms that queryTerm may be a misspelling of. */
function addTypoMatches(
  index: SearchIndex,
  queryTerm: string,
  literalCosts: Float32Array,
): Float32Array {
  const costs = literalCosts.slice();
  findSimilarTerms(index, queryTerm).forEach((term, rank) =>
    lowerCosts(costs, index.postings.get(term) ?? [], COST.typo + 2 * rank),
  );
  return costs;
}

function lowerCosts(
  costs: Float32Array,
  productIndexes: number[],
  cost: number,
) {
  for (let offset = 0; offset < productIndexes.length; offset++) {
    const productIndex = productIndexes[offset];
    costs[productIndex] = Math.min(costs[productIndex], cost);
  }
}

function buildSearchIndex(products: readonly SearchableProduct[]): SearchIndex {
  const postings = new Map<string, number[]>();
  const leadingTerms: string[] = [];
  products.forEach((product, productIndex) => {
    const nameTerms = splitTerms(product.name);
    const skuTerms = splitTerms(product.sku);
    leadingTerms.push(nameTerms[0] ?? '');
    // The joined SKU lets "ab123" find "AB-123".
    for (const term of new Set([
      ...nameTerms,
      ...skuTerms,
      skuTerms.join(''),
      ...splitTerms(product.barcode ?? ''),
    ])) {
      const posting = postings.get(term);
      if (posting) {
        posting.push(productIndex);
      } else {
        postings.set(term, [productIndex]);
      }
    }
  });
  const terms = [...postings.keys()];
  return {
    words: terms.filter(term => !isCode(term)),
    codes: terms.filter(isCode),
    postings,
    termScanner: new TermScanner(postings),
    leadingTerms,
  };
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
    first === second ||
    (first.name === second.name &&
      first.sku === second.sku &&
      first.barcode === second.barcode)
  );
}
