package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"pickbay/server/internal/app"
)

func newAccountsCommand(open func(context.Context) (*app.App, error)) *cobra.Command {
	setSuspended := func(command *cobra.Command, email string, isSuspended bool) error {
		ctx := command.Context()
		instance, err := open(ctx)
		if err != nil {
			return err
		}
		defer instance.Close()
		status, err := instance.Auth.SetAccountSuspended(ctx, email, isSuspended)
		if err != nil {
			return err
		}
		instance.FlushChanges(ctx)
		_, err = fmt.Fprintf(command.OutOrStdout(), "The status of %s is %s.\n", email, status)
		return err
	}

	command := &cobra.Command{Use: "accounts", Short: "Suspend and restore accounts"}
	command.AddCommand(&cobra.Command{
		Use:   "suspend EMAIL",
		Short: "Suspend an account, end its sessions and streams, and pause a retailer's store",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return setSuspended(command, arguments[0], true)
		},
	}, &cobra.Command{
		Use:   "restore EMAIL",
		Short: "Lift a suspension; a deactivated picker stays suspended until their retailer reactivates them",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return setSuspended(command, arguments[0], false)
		},
	})
	return command
}
