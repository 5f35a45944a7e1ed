package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/database"
)

// minOrderableStock keeps generated orders away from the products that demonstrate low and zero stock.
const minOrderableStock = 10

var (
	customerNames = []string{
		"Amira", "Tom", "Priya", "Lucas", "Grace", "Mateo", "Hannah", "Kenji", "Zoe", "Omar", "Elena", "Noah", "Aisha", "Felix", "Mei", "Sam",
	}
	streetNames   = []string{"Harbour Road", "Maple Avenue", "Orchard Street", "Linden Place", "Mill Lane", "Station Road"}
	deliveryNotes = []string{"", "", "Ring twice", "Leave at the door", "Second floor, no lift"}
	itemNotes     = []string{"Any brand is fine", "Longest date, please", "No substitute"}
)

// orderPlan says when an order is placed, and at which status it stops.
type orderPlan struct {
	placedAt   time.Time
	status     api.OrderStatus
	fulfilment api.Fulfilment
}

// orderGenerator drives orders through the real services, so stock, events and the ledger agree with them.
type orderGenerator struct {
	Seeder
	store       fixture.Store
	products    []fixture.Product
	random      *rand.Rand
	marketplace database.Caller
	retailer    database.Caller
	orderCount  int
}

func newOrderGenerator(seeder Seeder, store fixture.Store) *orderGenerator {
	return &orderGenerator{
		Seeder:      seeder,
		store:       store,
		products:    slices.DeleteFunc(slices.Clone(store.Products), func(product fixture.Product) bool { return product.StockCount < minOrderableStock }),
		random:      rand.New(rand.NewPCG(1, 1)),
		marketplace: database.NewSystemCaller(store.ID),
		retailer:    database.Caller{Role: database.RoleRetailer, StoreID: store.ID, AccountID: store.Retailer.AccountID},
	}
}

func (g *orderGenerator) generateOrders(ctx context.Context, now time.Time) error {
	recentPlans := planRecentOrders(now)
	for index, plan := range slices.Concat(g.planHistory(recentPlans[0].placedAt), recentPlans) {
		picker := []fixture.Person{g.store.Picker, g.store.Picker, g.store.SecondPicker}[index%3]
		if err := g.payOutOnFriday(ctx, plan.placedAt); err != nil {
			return fmt.Errorf("pay out before demo order %d: %w", index, err)
		}
		if err := g.generateOrder(ctx, plan, picker); err != nil {
			return fmt.Errorf("generate demo order %d: %w", index, err)
		}
	}
	return nil
}

// planHistory plans finished orders between 08:00 and 21:00 of each day before end, with more at weekends.
func (g *orderGenerator) planHistory(end time.Time) []orderPlan {
	var plans []orderPlan
	for dayOffset := -historyDays; dayOffset <= 0; dayOffset++ {
		firstOrderTime := time.Date(end.Year(), end.Month(), end.Day()+dayOffset, 8, 0, 0, 0, end.Location())
		orderCount := 5 + g.random.IntN(4)
		if weekday := firstOrderTime.Weekday(); weekday == time.Friday || weekday == time.Saturday {
			orderCount += 4
		}
		for range orderCount {
			plan := orderPlan{
				placedAt:   firstOrderTime.Add(time.Duration(g.random.IntN(13*60)) * time.Minute),
				status:     api.OrderStatusCompleted,
				fulfilment: chooseOne(g.random, []api.Fulfilment{api.FulfilmentDelivery, api.FulfilmentDelivery, api.FulfilmentPickup}),
			}
			if g.random.IntN(20) == 0 {
				plan.status = api.OrderStatusCancelled
			}
			if plan.placedAt.Before(end) {
				plans = append(plans, plan)
			}
		}
	}
	slices.SortFunc(plans, func(a, b orderPlan) int { return a.placedAt.Compare(b.placedAt) })
	return plans
}

// planRecentOrders plans an order in every status. Each is old enough for its steps to end before now.
func planRecentOrders(now time.Time) []orderPlan {
	newPlan := func(ageMinutes time.Duration, status api.OrderStatus, fulfilment api.Fulfilment) orderPlan {
		return orderPlan{placedAt: now.Add(-ageMinutes * time.Minute), status: status, fulfilment: fulfilment}
	}
	return []orderPlan{
		newPlan(55, api.OrderStatusCompleted, api.FulfilmentDelivery),
		newPlan(40, api.OrderStatusCompleted, api.FulfilmentPickup),
		newPlan(33, api.OrderStatusCancelled, api.FulfilmentDelivery),
		newPlan(26, api.OrderStatusDispatched, api.FulfilmentDelivery),
		newPlan(16, api.OrderStatusPacked, api.FulfilmentDelivery),
		newPlan(14, api.OrderStatusPacked, api.FulfilmentPickup),
		newPlan(8, api.OrderStatusPreparing, api.FulfilmentDelivery),
		newPlan(6, api.OrderStatusPreparing, api.FulfilmentPickup),
		newPlan(5, api.OrderStatusPreparing, api.FulfilmentDelivery),
		newPlan(3, api.OrderStatusAccepted, api.FulfilmentDelivery),
		newPlan(1, api.OrderStatusPending, api.FulfilmentPickup),
		newPlan(0, api.OrderStatusPending, api.FulfilmentDelivery),
	}
}

func (g *orderGenerator) generateOrder(ctx context.Context, plan orderPlan, picker fixture.Person) error {
	g.Clock.SetTime(plan.placedAt)
	order, err := g.App.Orders.PlaceOrder(ctx, g.marketplace, g.buildOrderRequest(plan.fulfilment))
	if err == nil && plan.status == api.OrderStatusCancelled {
		return g.cancelOrder(ctx, order)
	}
	for err == nil && order.Status != plan.status {
		order, err = g.takeNextStep(ctx, order, picker)
	}
	if err == nil && order.Status == api.OrderStatusCompleted && g.random.IntN(25) == 0 {
		return g.refundFirstLine(ctx, order)
	}
	return err
}

func (g *orderGenerator) buildOrderRequest(fulfilment api.Fulfilment) api.NewOrder {
	g.orderCount++
	request := api.NewOrder{CustomerFirstName: customerNames[g.orderCount%len(customerNames)], Fulfilment: fulfilment}
	if fulfilment == api.FulfilmentDelivery {
		request.DeliveryAddress = fmt.Sprintf("%d %s", 1+g.random.IntN(120), chooseOne(g.random, streetNames))
		request.DeliveryNote = chooseOne(g.random, deliveryNotes)
	}
	for _, productIndex := range g.random.Perm(len(g.products))[:3+g.random.IntN(5)] {
		item := api.NewOrderItem{ProductID: g.products[productIndex].ID, Qty: chooseOne(g.random, []int32{1, 1, 1, 2, 2, 3})}
		if g.random.IntN(8) == 0 {
			item.Note = new(chooseOne(g.random, itemNotes))
		}
		request.Items = append(request.Items, item)
	}
	return request
}

func (g *orderGenerator) cancelOrder(ctx context.Context, order api.Order) (err error) {
	g.advanceClock(1, 4)
	if g.random.IntN(2) == 0 {
		_, err = g.App.Orders.CancelAsCustomer(ctx, g.marketplace, order.ID, "Ordered by mistake")
		return err
	}
	_, err = g.App.Orders.TransitionOrder(ctx, g.retailer, order.ID, api.TransitionRequest{
		Status: api.OrderStatusCancelled, ExpectedStatus: order.Status, Reason: "Too busy", ReasonCode: new(api.CancelReasonCodeTooBusy),
	})
	return err
}

func (g *orderGenerator) takeNextStep(ctx context.Context, order api.Order, picker fixture.Person) (api.Order, error) {
	orders := g.App.Orders
	transitionOrder := func(caller database.Caller, target api.OrderStatus) (api.Order, error) {
		return orders.TransitionOrder(ctx, caller, order.ID, api.TransitionRequest{Status: target, ExpectedStatus: order.Status})
	}

	switch {
	case order.Status == api.OrderStatusPending:
		g.advanceClock(0, 2)
		return transitionOrder(g.retailer, api.OrderStatusAccepted)
	case order.Status == api.OrderStatusAccepted:
		g.advanceClock(0, 2)
		return orders.AssignPicker(ctx, g.retailer, order.ID, picker.MemberID)
	case order.Status == api.OrderStatusPreparing:
		caller := database.Caller{Role: database.RolePicker, StoreID: g.store.ID, AccountID: picker.AccountID, MemberID: picker.MemberID}
		g.advanceClock(5, 9)
		for _, item := range order.Items {
			if _, err := orders.UpdateItem(ctx, caller, order.ID, item.ID, api.OrderItemUpdate{Picked: new(true)}); err != nil {
				return order, err
			}
		}
		return transitionOrder(caller, api.OrderStatusPacked)
	case order.Status == api.OrderStatusDispatched:
		g.advanceClock(10, 25)
		return orders.ConfirmDelivery(ctx, g.marketplace, order.ID)
	case order.Fulfilment == api.FulfilmentPickup:
		g.advanceClock(5, 20)
		return transitionOrder(g.retailer, api.OrderStatusCompleted)
	case order.DriverID == nil:
		return orders.AssignDriver(ctx, g.retailer, order.ID, g.store.Driver.MemberID)
	default:
		g.advanceClock(2, 8)
		return transitionOrder(g.retailer, api.OrderStatusDispatched)
	}
}

func (g *orderGenerator) advanceClock(minMinutes, maxMinutes int) {
	g.Clock.Advance(time.Duration(minMinutes*60+g.random.IntN((maxMinutes-minMinutes)*60)) * time.Second)
}

func chooseOne[T any](random *rand.Rand, values []T) T {
	return values[random.IntN(len(values))]
}
