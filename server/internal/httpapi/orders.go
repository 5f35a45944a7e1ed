package httpapi

import (
	"context"

	"pickbay/server/api"
)

func (h *Handlers) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	page, err := h.Orders.ListOrders(ctx, getCaller(ctx), request.Params)
	return api.ListOrders200JSONResponse(page), err
}

func (h *Handlers) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	order, err := h.Orders.GetOrder(ctx, getCaller(ctx), request.ID)
	return api.GetOrder200JSONResponse(order), err
}

func (h *Handlers) TransitionOrder(ctx context.Context, request api.TransitionOrderRequestObject) (api.TransitionOrderResponseObject, error) {
	order, err := h.Orders.TransitionOrder(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.TransitionOrder200JSONResponse(order), err
}

func (h *Handlers) AssignPicker(ctx context.Context, request api.AssignPickerRequestObject) (api.AssignPickerResponseObject, error) {
	order, err := h.Orders.AssignPicker(ctx, getCaller(ctx), request.ID, request.Body.MemberID)
	return api.AssignPicker200JSONResponse(order), err
}

func (h *Handlers) AssignSelfAsPicker(ctx context.Context, request api.AssignSelfAsPickerRequestObject) (api.AssignSelfAsPickerResponseObject, error) {
	order, err := h.Orders.AssignSelfAsPicker(ctx, getCaller(ctx), request.ID)
	return api.AssignSelfAsPicker200JSONResponse(order), err
}

func (h *Handlers) ExtendOrder(ctx context.Context, request api.ExtendOrderRequestObject) (api.ExtendOrderResponseObject, error) {
	order, err := h.Orders.ExtendOrder(ctx, getCaller(ctx), request.ID, request.Body.Minutes)
	return api.ExtendOrder200JSONResponse(order), err
}

func (h *Handlers) AssignDriver(ctx context.Context, request api.AssignDriverRequestObject) (api.AssignDriverResponseObject, error) {
	order, err := h.Orders.AssignDriver(ctx, getCaller(ctx), request.ID, request.Body.MemberID)
	return api.AssignDriver200JSONResponse(order), err
}

func (h *Handlers) UpdateOrderItem(ctx context.Context, request api.UpdateOrderItemRequestObject) (api.UpdateOrderItemResponseObject, error) {
	order, err := h.Orders.UpdateItem(ctx, getCaller(ctx), request.ID, request.ItemID, *request.Body)
	return api.UpdateOrderItem200JSONResponse(order), err
}

func (h *Handlers) PlaceOrder(ctx context.Context, request api.PlaceOrderRequestObject) (api.PlaceOrderResponseObject, error) {
	order, err := h.Orders.PlaceOrder(ctx, getMarketplaceCaller(ctx, request.ID), *request.Body)
	return api.PlaceOrder201JSONResponse(order), err
}

func (h *Handlers) GetMarketplaceOrder(ctx context.Context, request api.GetMarketplaceOrderRequestObject) (api.GetMarketplaceOrderResponseObject, error) {
	order, err := h.Orders.GetOrder(ctx, getMarketplaceCaller(ctx, request.ID), request.OrderID)
	return api.GetMarketplaceOrder200JSONResponse(order), err
}

func (h *Handlers) CancelOrderAsCustomer(ctx context.Context, request api.CancelOrderAsCustomerRequestObject) (api.CancelOrderAsCustomerResponseObject, error) {
	order, err := h.Orders.CancelAsCustomer(ctx, getMarketplaceCaller(ctx, request.ID), request.OrderID, request.Body.Reason)
	return api.CancelOrderAsCustomer200JSONResponse(order), err
}

func (h *Handlers) ConfirmDelivery(ctx context.Context, request api.ConfirmDeliveryRequestObject) (api.ConfirmDeliveryResponseObject, error) {
	order, err := h.Orders.ConfirmDelivery(ctx, getMarketplaceCaller(ctx, request.ID), request.OrderID)
	return api.ConfirmDelivery200JSONResponse(order), err
}
