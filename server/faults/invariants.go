package main

import (
	"bytes"
	"context"
	"fmt"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/dev/cluster"
	"pickbay/server/dev/standin"
)

// convergenceTimeout covers the mail outbox's backoff after repeated failures.
const convergenceTimeout = 4 * time.Minute

type invariant struct {
	name  string
	check func(ctx context.Context) error
}

func (w *workload) checkInvariants(ctx context.Context) error {
	fmt.Printf("%d requests, %d of them retried; %d status changes and %d invites acknowledged\n",
		w.requestCount.Load(), w.retryCount.Load(), len(w.eventStatuses), len(w.invitedEmails))
	invariants := []invariant{
		{"no overdue order is pending", w.requireNoRows("SELECT FROM orders WHERE status = 'pending'")},
		{"no order expired early", w.requireNoRows("SELECT FROM orders WHERE cancel_reason_code = 'missed' AND cancelled_at < accept_by")},
		{"the stored status changes are exactly the acknowledged ones", w.requireNoRows(`
			WITH acknowledged AS (SELECT * FROM unnest($1::uuid[], $2::text[])),
			stored AS (SELECT order_id, to_status FROM order_events WHERE account_id IS NOT NULL OR to_status = 'pending')
			(TABLE acknowledged EXCEPT ALL TABLE stored) UNION ALL (TABLE stored EXCEPT ALL TABLE acknowledged)`,
			w.eventOrderIDs, w.eventStatuses)},
		{"each completed order is paid once, and no other", w.requireNoRows(`
			SELECT FROM orders
			WHERE ARRAY(SELECT amount_minor FROM wallet_transactions WHERE order_id = orders.id AND type IN ('earning', 'fee') ORDER BY type)
				<> CASE WHEN status = 'completed' THEN ARRAY[655, -66] ELSE '{}' END::bigint[]`)},
		{"each refund is posted once", w.requireNoRows(
			"SELECT FROM wallet_transactions WHERE type = 'refund' HAVING coalesce(-sum(amount_minor), 0) <> $1", w.refundedMinor)},
		{"every unit of stock is accounted for", w.requireNoRows(`
			SELECT FROM products WHERE $1 <> stock_count + (
				SELECT coalesce(sum(qty), 0) FROM order_items JOIN orders ON orders.id = order_id
				WHERE product_id = products.id AND status <> 'cancelled')`, initialStockCount)},
		{"each balance equals its ledger", w.checkBalances},
		{"the last acknowledged photo is served", func(ctx context.Context) error {
			return w.getNextClient("").Send(ctx, cluster.NewGetRequest("/photos/%s", w.currentPhotoID), nil)
		}},
		{"every client has converged", w.checkObservers},
		{"every queued mail is delivered", w.checkMail},
		{"the logs hold no password, token or customer detail", w.checkLogs},
	}
	for _, current := range invariants {
		if err := cluster.WaitUntil(ctx, convergenceTimeout, current.check); err != nil {
			return fmt.Errorf("%s: %w", current.name, err)
		}
		fmt.Println("ok:", current.name)
	}
	return nil
}

func (w *workload) requireNoRows(sql string, arguments ...any) func(ctx context.Context) error {
	return func(ctx context.Context) error {
		tag, err := w.services.Superuser.Exec(ctx, sql, arguments...)
		if err == nil && tag.RowsAffected() > 0 {
			return fmt.Errorf("%d rows violate it", tag.RowsAffected())
		}
		return err
	}
}

func (w *workload) checkBalances(ctx context.Context) error {
	for _, store := range w.stores {
		var wallet api.Wallet
		if err := w.sendUntilAnswered(ctx, store.retailerToken, cluster.NewGetRequest("/wallet"), &wallet); err != nil {
			return err
		}
		const sql = "SELECT FROM wallet_transactions WHERE store_id = $1 HAVING coalesce(sum(amount_minor), 0) <> $2"
		if err := w.requireNoRows(sql, store.ID, wallet.BalanceMinor)(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (w *workload) checkObservers(ctx context.Context) error {
	for _, store := range w.stores {
		var revisions map[uuid.UUID]int64
		const sql = "SELECT json_object_agg(id, revision) FROM orders WHERE store_id = $1"
		if err := w.services.Superuser.QueryRow(ctx, sql, store.ID).Scan(&revisions); err != nil {
			return err
		}
		if !store.observer.hasRevisions(revisions) {
			return fmt.Errorf("the client of store %s is stale", store.ID)
		}
	}
	return nil
}

func (w *workload) checkMail(context.Context) error {
	messages := w.services.Mailbox.ListMessages()
	for _, email := range w.invitedEmails {
		if !slices.ContainsFunc(messages, func(message standin.Mail) bool { return message.To == email }) {
			return fmt.Errorf("no mail reached %s", email)
		}
	}
	return nil
}

func (w *workload) checkLogs(context.Context) error {
	secrets := append([]string{customerName, deliveryAddress, w.services.MarketplaceAPIKey}, w.invitedEmails...)
	for _, store := range w.stores {
		secrets = append(secrets, store.Retailer.Password, store.Retailer.Email, store.retailerToken, store.pickerToken)
	}
	for _, message := range w.services.Mailbox.ListMessages() {
		if token := message.GetLinkToken(); token != "" {
			secrets = append(secrets, token)
		}
	}
	for _, instance := range w.instances {
		log, err := os.ReadFile(instance.LogPath)
		if err != nil {
			return err
		}
		for _, secret := range secrets {
			if bytes.Contains(log, []byte(secret)) {
				return fmt.Errorf("%s holds %q", instance.LogPath, secret)
			}
		}
	}
	return nil
}
