package httpapi

import (
	"context"
	"mime"

	"pickbay/server/api"
)

func (h *Handlers) GetWallet(ctx context.Context, _ api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	wallet, err := h.Wallet.GetWallet(ctx, getCaller(ctx))
	return api.GetWallet200JSONResponse(wallet), err
}

func (h *Handlers) ListWalletTransactions(ctx context.Context, request api.ListWalletTransactionsRequestObject) (api.ListWalletTransactionsResponseObject, error) {
	page, err := h.Wallet.ListTransactions(ctx, getCaller(ctx), request.Params)
	return api.ListWalletTransactions200JSONResponse(page), err
}

func (h *Handlers) GetWalletStatement(ctx context.Context, request api.GetWalletStatementRequestObject) (api.GetWalletStatementResponseObject, error) {
	statement, err := h.Wallet.CreateStatement(ctx, getCaller(ctx), request.Params.From.Time, request.Params.To.Time)
	if err != nil {
		return nil, err
	}
	return api.GetWalletStatement200TextCsvResponse{
		Body:          statement.Content,
		ContentLength: int64(statement.Content.Len()),
		Headers: api.GetWalletStatement200ResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": statement.FileName}),
		},
	}, nil
}

func (h *Handlers) GetMarketplaceWallet(ctx context.Context, request api.GetMarketplaceWalletRequestObject) (api.GetMarketplaceWalletResponseObject, error) {
	wallet, err := h.Wallet.GetWallet(ctx, getMarketplaceCaller(ctx, request.ID))
	return api.GetMarketplaceWallet200JSONResponse(wallet), err
}

func (h *Handlers) RefundOrder(ctx context.Context, request api.RefundOrderRequestObject) (api.RefundOrderResponseObject, error) {
	refund, err := h.Wallet.RefundOrder(ctx, getMarketplaceCaller(ctx, request.ID), request.OrderID, *request.Body)
	return api.RefundOrder201JSONResponse(refund), err
}

func (h *Handlers) CreatePayout(ctx context.Context, request api.CreatePayoutRequestObject) (api.CreatePayoutResponseObject, error) {
	payout, err := h.Wallet.CreatePayout(ctx, getMarketplaceCaller(ctx, request.ID), *request.Body)
	return api.CreatePayout201JSONResponse(payout), err
}
