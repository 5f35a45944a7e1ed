// Package live fans committed changes out to the open streams of every server instance.
package live

import (
	"github.com/google/uuid"

	"pickbay/server/api"
)

// Message lists the changes of one committed transaction. Redis bypasses row-level security,
// so a message holds only types, IDs and order numbers; clients read the data through the API.
type Message struct {
	StoreID  uuid.UUID `json:"storeId"`
	Revision int64     `json:"revision"`
	Events   []Event   `json:"events"`
}

// Event is one change. The store's retailers receive it, and so do the members in PickerIDs.
type Event struct {
	Type      api.StreamEventType `json:"type,omitempty"`
	OrderID   *uuid.UUID          `json:"orderId,omitempty"`
	PickerIDs []uuid.UUID         `json:"pickerIds,omitempty"`
	// Push makes this a notification, which only the sessions in RecipientSessionIDs receive.
	Push                *api.PushMessage `json:"push,omitempty"`
	RecipientSessionIDs []uuid.UUID      `json:"recipientSessionIds,omitempty"`
	// EndedSessionIDs makes this a control event, which closes the streams of those sessions.
	EndedSessionIDs []uuid.UUID `json:"endedSessionIds,omitempty"`
}
