package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// AssignPicker assigns or replaces the order's picker. An accepted order becomes preparing.
func (s *Service) AssignPicker(ctx context.Context, caller database.Caller, orderID, memberID uuid.UUID) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if err := checkAction(e.order, caller, api.OrderActionAssignPicker); err != nil {
			return err
		}
		picker, err := e.loadAssignableMember(ctx, memberID, api.MemberRolePicker)
		if err != nil {
			return err
		}
		return e.setPicker(ctx, picker, caller.GetAccountID())
	})
}

// AssignSelfAsPicker makes the calling retailer the order's picker, through a team member created on first use.
func (s *Service) AssignSelfAsPicker(ctx context.Context, caller database.Caller, orderID uuid.UUID) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if err := checkAction(e.order, caller, api.OrderActionAssignPicker); err != nil {
			return err
		}
		member, err := e.tx.AsSystem().UpsertRetailerMember(ctx, db.UpsertRetailerMemberParams{ID: database.NewID(), AccountID: caller.AccountID})
		if err != nil {
			return fmt.Errorf("upsert team member of account %s: %w", caller.AccountID, err)
		}
		// On first use, the caller was authenticated before the member existed.
		e.tx.Caller.MemberID = member.ID
		return e.setPicker(ctx, member, caller.GetAccountID())
	})
}

// setPicker assigns picker, and starts the preparation of an accepted order. accountID is nil for the system.
func (e *editor) setPicker(ctx context.Context, picker db.TeamMember, accountID *uuid.UUID) error {
	e.order.PickerID, e.order.PickerName = &picker.ID, &picker.Name
	if e.order.Status != accepted {
		return nil
	}
	return e.changeStatus(ctx, preparing, accountID)
}

// AssignDriver assigns or replaces a delivery order's driver.
func (s *Service) AssignDriver(ctx context.Context, caller database.Caller, orderID, memberID uuid.UUID) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if e.order.Fulfilment != api.FulfilmentDelivery {
			return apperror.NewInvalidField("memberId", "not_a_delivery", "a pickup order has no driver")
		}
		if err := checkAction(e.order, caller, api.OrderActionAssignDriver); err != nil {
			return err
		}
		driver, err := e.loadAssignableMember(ctx, memberID, api.MemberRoleDriver)
		if err != nil {
			return err
		}
		e.order.DriverID, e.order.DriverName = &driver.ID, &driver.Name
		return nil
	})
}

func (e *editor) loadAssignableMember(ctx context.Context, memberID uuid.UUID, role api.MemberRole) (db.TeamMember, error) {
	member, err := e.tx.AsCaller().GetAssignableMember(ctx, db.GetAssignableMemberParams{ID: memberID, Role: role})
	if database.IsNoRows(err) {
		return member, apperror.NewInvalidField("memberId", "member_not_assignable", "memberId %s is not an active %s of this store", memberID, role)
	}
	if err != nil {
		return member, fmt.Errorf("read team member %s: %w", memberID, err)
	}
	return member, nil
}
