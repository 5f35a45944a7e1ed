package main

import (
	"context"
	"fmt"
	"io"
	"strconv"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"pickbay/server/internal/app"
	"pickbay/server/internal/db"
)

func newTicketsCommand(open func(context.Context) (*app.App, error)) *cobra.Command {
	var includeClosed bool
	listCommand := &cobra.Command{
		Use:   "list",
		Short: "List open support tickets, oldest first",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			instance, err := open(command.Context())
			if err != nil {
				return err
			}
			defer instance.Close()
			rows, err := instance.Support.ListAllTickets(command.Context(), includeClosed)
			if err != nil {
				return err
			}
			return printTickets(command.OutOrStdout(), rows)
		},
	}
	listCommand.Flags().BoolVar(&includeClosed, "all", false, "include closed tickets")

	closeCommand := &cobra.Command{
		Use:   "close NUMBER",
		Short: "Close a support ticket",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			number, err := strconv.ParseInt(arguments[0], 10, 64)
			if err != nil {
				return fmt.Errorf("ticket number %q is not an integer", arguments[0])
			}
			instance, err := open(command.Context())
			if err != nil {
				return err
			}
			defer instance.Close()
			if err := instance.Support.CloseTicket(command.Context(), number); err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Closed ticket %d.\n", number)
			return err
		},
	}

	command := &cobra.Command{Use: "tickets", Short: "List and close support tickets"}
	command.AddCommand(listCommand, closeCommand)
	return command
}

// printTickets quotes users' text, so that no control character in it reaches the terminal.
func printTickets(output io.Writer, rows []db.ListTicketsWithAuthorsRow) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprintln(table, "NUMBER\tSTATE\tCREATED\tAUTHOR\tSTORE\tSUBJECT\tMESSAGE") // Flush reports write errors.
	for _, row := range rows {
		ticket := row.SupportTicket
		_, _ = fmt.Fprintf(table, "%d\t%s\t%s\t%s\t%q\t%q\t%q\n",
			ticket.Number, ticket.State, ticket.CreatedAt.Format(time.RFC3339), row.Email, row.StoreName, ticket.Subject, ticket.Message)
	}
	return table.Flush()
}
