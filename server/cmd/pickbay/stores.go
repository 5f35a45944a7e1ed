package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/spf13/cobra"
	"github.com/spf13/pflag"

	"pickbay/server/api"
	"pickbay/server/internal/app"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
)

func newStoresCommand(open func(context.Context) (*app.App, error)) *cobra.Command {
	var request api.NewStore
	createCommand := &cobra.Command{
		Use:   "create",
		Short: "Create a store; a running server mails its retailer's invite",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if err := validateNewStore(request); err != nil {
				return err
			}
			instance, err := open(command.Context())
			if err != nil {
				return err
			}
			defer instance.Close()
			store, err := instance.Stores.CreateStore(command.Context(), database.NewSystemCaller(uuid.Nil), request)
			if appError, ok := errors.AsType[*apperror.Error](err); ok && len(appError.FieldErrors) > 0 {
				return errors.New(appError.FieldErrors[0].Message)
			}
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Created store %s, and queued an invite to %s.\n", store.ID, request.RetailerEmail)
			return err
		},
	}
	flags := createCommand.Flags()
	flags.StringVar(&request.Name, "name", "", "the store's name")
	flags.StringVar(&request.Timezone, "timezone", "", "IANA timezone, such as Europe/London")
	flags.StringVar(&request.Currency, "currency", "", "ISO 4217 code, such as GBP")
	flags.Int32Var(&request.FeeBasisPoints, "fee-basis-points", 0, "the marketplace's fee; 1000 is 10%")
	flags.StringVar(&request.RetailerName, "retailer-name", "", "the retailer's name")
	flags.StringVar(&request.RetailerEmail, "retailer-email", "", "the address that gets the invite")
	flags.VisitAll(func(flag *pflag.Flag) { cobra.CheckErr(createCommand.MarkFlagRequired(flag.Name)) })

	command := &cobra.Command{Use: "stores", Short: "Create stores"}
	command.AddCommand(createCommand)
	return command
}

// validateNewStore applies the contract's bounds, which the router applies to POST /marketplace/stores.
func validateNewStore(request api.NewStore) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	encoded, err := json.Marshal(request)
	if err != nil {
		return err
	}
	var fields map[string]any
	if err := json.Unmarshal(encoded, &fields); err != nil {
		return err
	}
	err = contract.Components.Schemas["NewStore"].Value.VisitJSON(fields)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return fmt.Errorf("%s: %s", schemaError.JSONPointer()[0], schemaError.Reason)
	}
	return err
}
