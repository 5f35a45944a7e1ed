// Package push notifies the signed-in devices of a store's retailers and pickers.
package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
)

// Device is a session that has saved a push token.
type Device struct {
	SessionID uuid.UUID
	PushToken string
}

// PushSender delivers message to devices once tx has committed, and never if it rolls back.
type PushSender interface { //nolint:revive // The name mirrors the app's PushService.
	Send(ctx context.Context, tx *database.Tx, devices []Device, message api.PushMessage) error
}

// Notifier finds the devices of a message's recipients. Its methods need a transaction of database.WriteStore,
// and set the message's ID.
type Notifier struct {
	sender PushSender
}

// NewNotifier returns a notifier that delivers through sender.
func NewNotifier(sender PushSender) *Notifier {
	return &Notifier{sender: sender}
}

// NotifyRetailers sends message to every device of the store's retailers.
func (n *Notifier) NotifyRetailers(ctx context.Context, tx *database.Tx, message api.PushMessage) error {
	rows, err := tx.AsSystem().ListRetailerDevices(ctx, tx.Store.ID)
	if err != nil {
		return fmt.Errorf("list retailer devices of store %s: %w", tx.Store.ID, err)
	}
	devices := make([]Device, len(rows))
	for index, row := range rows {
		devices[index] = Device(row)
	}
	return n.sendMessage(ctx, tx, devices, message)
}

// NotifyPicker sends message to every device of the team member memberID.
func (n *Notifier) NotifyPicker(ctx context.Context, tx *database.Tx, memberID uuid.UUID, message api.PushMessage) error {
	rows, err := tx.AsSystem().ListPickerDevices(ctx, memberID)
	if err != nil {
		return fmt.Errorf("list devices of member %s: %w", memberID, err)
	}
	devices := make([]Device, len(rows))
	for index, row := range rows {
		devices[index] = Device(row)
	}
	return n.sendMessage(ctx, tx, devices, message)
}

func (n *Notifier) sendMessage(ctx context.Context, tx *database.Tx, devices []Device, message api.PushMessage) error {
	if len(devices) == 0 {
		return nil
	}
	message.ID = database.NewID()
	return n.sender.Send(ctx, tx, devices, message)
}
