package database

import "github.com/google/uuid"

// Role is a PostgreSQL role. Grants and row-level security define what each may read and write.
type Role string

// The roles that statements run under.
const (
	RoleRetailer Role = "pickbay_retailer"
	RolePicker   Role = "pickbay_picker"
	RoleSystem   Role = "pickbay_system"
)

// Caller identifies on whose behalf statements run. IDs that do not apply are uuid.Nil.
type Caller struct {
	Role      Role
	StoreID   uuid.UUID
	AccountID uuid.UUID
	MemberID  uuid.UUID
	SessionID uuid.UUID
	// Idempotency is set when the request carries an Idempotency-Key.
	Idempotency *Idempotency
}

// NewSystemCaller returns the system, confined to storeID. With uuid.Nil it reaches every store.
func NewSystemCaller(storeID uuid.UUID) Caller {
	return Caller{Role: RoleSystem, StoreID: storeID}
}

// IsPicker reports whether the caller runs under the picker role.
func (c Caller) IsPicker() bool {
	return c.Role == RolePicker
}

// GetAccountID returns the caller's account, or nil for the system.
func (c Caller) GetAccountID() *uuid.UUID {
	if c.AccountID == uuid.Nil {
		return nil
	}
	return &c.AccountID
}

func formatSetting(id uuid.UUID) string {
	if id == uuid.Nil {
		return ""
	}
	return id.String()
}
