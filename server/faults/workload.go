package main

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"pickbay/server/api"
	"pickbay/server/dev/cluster"
	"pickbay/server/dev/fixture"
)

const (
	storeCount        = 6
	initialStockCount = 1_000_000
	retryTimeout      = 2 * time.Minute
	requestTimeout    = 15 * time.Second
	actionInterval    = 50 * time.Millisecond
	// The logs must never hold these.
	customerName    = "Xiomara"
	deliveryAddress = "77 Quayside Lane"
)

type loadedStore struct {
	fixture.Store
	retailerToken, pickerToken string
	observer                   *observer
}

// workload sends writes to both instances, and records those that were acknowledged.
type workload struct {
	services     *cluster.Cluster
	instances    []*cluster.Process
	stores       []loadedStore
	isFinishing  atomic.Bool
	requestCount atomic.Int64
	retryCount   atomic.Int64

	mutex          sync.Mutex
	eventOrderIDs  []uuid.UUID
	eventStatuses  []string
	refundedMinor  int64
	invitedEmails  []string
	currentPhotoID uuid.UUID
}

func newWorkload(ctx context.Context, services *cluster.Cluster) (*workload, error) {
	w := &workload{services: services}
	for range 2 {
		instance, err := services.StartInstance(ctx)
		if err != nil {
			return nil, err
		}
		w.instances = append(w.instances, instance)
	}
	products := []fixture.Product{
		{Name: "Milk", Sku: "1", PriceMinor: 195, StockCount: initialStockCount},
		{Name: "Bread", Sku: "2", PriceMinor: 460, StockCount: initialStockCount},
	}
	for range storeCount {
		store, err := fixture.CreateStore(ctx, services.Superuser, time.Now(), fixture.Options{Products: products})
		if err != nil {
			return nil, err
		}
		retailer, retailerErr := cluster.SignIn(ctx, w.instances[0].Address, store.Retailer.Login, api.AccountRoleRetailer)
		picker, pickerErr := cluster.SignIn(ctx, w.instances[0].Address, store.Picker.Login, api.AccountRolePicker)
		if err := errors.Join(retailerErr, pickerErr); err != nil {
			return nil, err
		}
		w.stores = append(w.stores, loadedStore{store, retailer.Token, picker.Token, newObserver(w, retailer.Token)})
	}
	return w, nil
}

func (w *workload) start(ctx context.Context, group *errgroup.Group) {
	repeatAction := func(interval time.Duration, action func(index int) error) {
		group.Go(func() error {
			for index := 0; !w.isFinishing.Load(); index++ {
				if err := action(index); err != nil {
					return err
				}
				time.Sleep(interval)
			}
			return nil
		})
	}
	for _, store := range w.stores {
		repeatAction(actionInterval, func(index int) error { return w.runOrder(ctx, store, index) })
	}
	repeatAction(10*actionInterval, func(int) error { return w.inviteRetailer(ctx) })
	repeatAction(10*actionInterval, func(int) error { return w.uploadPhoto(ctx, w.stores[0]) })
}

func (w *workload) getNextClient(token string) cluster.Client {
	return cluster.NewClient(w.instances[w.requestCount.Add(1)%2].Address, token)
}

// sendUntilAnswered retries with one Idempotency-Key, on alternating instances, until the outcome is known.
func (w *workload) sendUntilAnswered(ctx context.Context, token string, request cluster.Request, result any) (refusal error) {
	request.IdempotencyKey = rand.Text()
	err := cluster.WaitUntil(ctx, retryTimeout, func(ctx context.Context) error {
		ctx, cancel := context.WithTimeout(ctx, requestTimeout)
		defer cancel()
		err := w.getNextClient(token).Send(ctx, request, result)
		if statusError, ok := errors.AsType[*cluster.StatusError](err); ok && statusError.Status < http.StatusInternalServerError {
			refusal = err
			return nil
		}
		if err != nil {
			w.retryCount.Add(1)
		}
		return err
	})
	return errors.Join(err, refusal)
}

func (w *workload) recordUnderLock(record func()) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	record()
}

func (w *workload) inviteRetailer(ctx context.Context) error {
	email := strings.ToLower(rand.Text()) + "@example.test"
	body := api.NewStore{Name: "New store", Timezone: "UTC", Currency: "USD", RetailerName: "Owner", RetailerEmail: email}
	err := w.sendUntilAnswered(ctx, w.services.MarketplaceAPIKey, cluster.NewWriteRequest(http.MethodPost, body, "/marketplace/stores"), nil)
	w.recordUnderLock(func() { w.invitedEmails = append(w.invitedEmails, email) })
	return err
}

func (w *workload) uploadPhoto(ctx context.Context, store loadedStore) error {
	request, err := cluster.NewPhotoRequest(store.Products[0].ID, 64)
	if err != nil {
		return err
	}
	var product api.Product
	if err := w.sendUntilAnswered(ctx, store.retailerToken, request, &product); err != nil {
		return err
	}
	w.recordUnderLock(func() { w.currentPhotoID = *product.PhotoID })
	return nil
}
