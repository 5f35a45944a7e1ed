package apitest

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
)

// Store is a fixture store with a client for each of its callers.
type Store struct {
	fixture.Store
	AsRetailer     *Client
	AsPicker       *Client
	AsSecondPicker *Client
	AsMarketplace  *Client
}

// CreateStore inserts a store and signs its accounts in.
func (s *Server) CreateStore(options fixture.Options) *Store {
	s.t.Helper()
	inserted, err := fixture.CreateStore(s.t.Context(), s.Owner, s.Clock.Now(), options)
	require.NoError(s.t, err)
	store := &Store{
		Store:         inserted,
		AsRetailer:    s.SignIn(inserted.Retailer.Login, api.AccountRoleRetailer),
		AsMarketplace: s.NewMarketplaceClient(),
	}
	if !options.IsEmpty {
		store.AsPicker = s.SignIn(inserted.Picker.Login, api.AccountRolePicker)
		store.AsSecondPicker = s.SignIn(inserted.SecondPicker.Login, api.AccountRolePicker)
	}
	return store
}

// GetMarketplacePath returns the store's marketplace path, followed by suffix.
func (s *Store) GetMarketplacePath(suffix string) string {
	return fmt.Sprintf("/marketplace/stores/%s%s", s.ID, suffix)
}

// NewOrder returns a request for items, by default 2 × the first product and 1 × the second (8.40 with the default products).
func (s *Store) NewOrder(fulfilment api.Fulfilment, items ...api.NewOrderItem) api.NewOrder {
	if len(items) == 0 {
		items = []api.NewOrderItem{{ProductID: s.Products[0].ID, Qty: 2}, {ProductID: s.Products[1].ID, Qty: 1}}
	}
	request := api.NewOrder{CustomerFirstName: "Amira", Fulfilment: fulfilment, Items: items}
	if fulfilment == api.FulfilmentDelivery {
		request.DeliveryAddress, request.DeliveryNote = "12 Harbour Road", "Ring twice"
	}
	return request
}

// PlaceOrder places the order that NewOrder returns.
func (s *Store) PlaceOrder(fulfilment api.Fulfilment, items ...api.NewOrderItem) api.Order {
	return Decode[api.Order](s.AsMarketplace.Post(s.GetMarketplacePath("/orders"), s.NewOrder(fulfilment, items...)))
}

// GetOrder reads an order as the marketplace, whose key does not expire.
func (s *Store) GetOrder(orderID uuid.UUID) api.Order {
	return Decode[api.Order](s.AsMarketplace.Get(s.GetMarketplacePath("/orders/" + orderID.String())))
}

// AdvanceOrder takes order along the usual path until it has the target status.
func (s *Store) AdvanceOrder(order api.Order, target api.OrderStatus) api.Order {
	if target == api.OrderStatusCancelled {
		return Decode[api.Order](s.AsRetailer.Transition(order, target))
	}
	for order.Status != target {
		Decode[api.Order](s.takeNextStep(order))
		order = s.GetOrder(order.ID)
	}
	return order
}

func (s *Store) takeNextStep(order api.Order) Response {
	switch {
	case order.Status == api.OrderStatusPending:
		return s.AsRetailer.Transition(order, api.OrderStatusAccepted)
	case order.Status == api.OrderStatusAccepted:
		return s.AsRetailer.AssignMember(order, api.MemberRolePicker, s.Picker.MemberID)
	case order.Status == api.OrderStatusPreparing:
		for _, item := range order.Items {
			if !item.Unavailable {
				s.AsPicker.UpdateItem(order, item, api.OrderItemUpdate{Picked: new(true)}).RequireSuccess()
			}
		}
		return s.AsPicker.Transition(order, api.OrderStatusPacked)
	case order.Status == api.OrderStatusPacked && order.Fulfilment == api.FulfilmentDelivery:
		s.AsRetailer.AssignMember(order, api.MemberRoleDriver, s.Driver.MemberID).RequireSuccess()
		return s.AsRetailer.Transition(order, api.OrderStatusDispatched)
	default:
		return s.AsRetailer.Transition(order, api.OrderStatusCompleted)
	}
}

// Transition asks for target, expecting the status that order has.
func (c *Client) Transition(order api.Order, target api.OrderStatus) Response {
	return c.Post(fmt.Sprintf("/orders/%s/transition", order.ID),
		api.TransitionRequest{Status: target, ExpectedStatus: order.Status, Reason: "Too busy"})
}

// AssignMember assigns the order's picker or driver.
func (c *Client) AssignMember(order api.Order, role api.MemberRole, memberID uuid.UUID) Response {
	return c.Put(fmt.Sprintf("/orders/%s/%s", order.ID, role), api.AssignmentRequest{MemberID: memberID})
}

// UpdateItem patches one item of order.
func (c *Client) UpdateItem(order api.Order, item api.OrderItem, update api.OrderItemUpdate) Response {
	return c.Patch(fmt.Sprintf("/orders/%s/items/%s", order.ID, item.ID), update)
}
