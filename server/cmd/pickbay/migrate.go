package main

import (
	"errors"
	"os"

	"github.com/spf13/cobra"

	"pickbay/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations, as the schema's owner in DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			url := os.Getenv("DATABASE_URL")
			if url == "" {
				return errors.New("DATABASE_URL is not set")
			}
			return database.Migrate(command.Context(), url)
		},
	}
}
