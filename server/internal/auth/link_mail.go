package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/mail"
	"pickbay/server/internal/outbox"
)

const linkMailKind outbox.Kind = "account_link"

// composeLinkMail generates the link's token and starts its lifetime. Only the mail ever holds the token.
func (s *Service) composeLinkMail(ctx context.Context, linkID uuid.UUID) (mail.Content, error) {
	queries := s.Database.AsSystem()
	recipient, err := queries.GetAccountLinkRecipient(ctx, linkID)
	if database.IsNoRows(err) {
		return mail.Content{}, outbox.ErrObsolete
	}
	if err != nil {
		return mail.Content{}, fmt.Errorf("read account link %s: %w", linkID, err)
	}
	token := rand.Text()
	rowCount, err := queries.SetAccountLinkToken(ctx, db.SetAccountLinkTokenParams{
		ID:        linkID,
		TokenHash: hashText(token),
		ExpiresAt: s.Clock.Now().Add(linkLifetimes[recipient.Purpose]),
	})
	if err != nil {
		return mail.Content{}, fmt.Errorf("save token of account link %s: %w", linkID, err)
	}
	if rowCount == 0 {
		return mail.Content{}, outbox.ErrObsolete
	}

	// Browsers send a fragment to no server, so the token reaches no access log and no Referer header.
	url := fmt.Sprintf("%s/account/%s#token=%s", strings.TrimSuffix(s.Config.PublicURL, "/"), recipient.Purpose, token)
	if recipient.Purpose == api.LinkPurposeReset {
		return newResetContent(recipient, url), nil
	}
	return newInviteContent(recipient, url), nil
}

func newInviteContent(recipient db.GetAccountLinkRecipientRow, url string) mail.Content {
	content := mail.Content{
		To:      recipient.Email,
		Subject: fmt.Sprintf("Join %s on Pickbay", recipient.StoreName),
		Heading: "You’re invited to the team",
		Paragraphs: []string{
			fmt.Sprintf("Hi %s,", recipient.DisplayName),
			fmt.Sprintf("%s has added you as a picker. Choose a password, then sign in to the Pickbay app as a Picker "+
				"to see the orders assigned to you.", recipient.StoreName),
		},
		Details:  []mail.Detail{{Label: "Your sign-in email", Value: recipient.Email}},
		Action:   &mail.Action{Label: "Choose your password", URL: url},
		Footnote: "This link works once and expires in 7 days. If you weren’t expecting it, you can ignore this email.",
	}
	if recipient.Role == api.AccountRoleRetailer {
		content.Subject = fmt.Sprintf("Set up %s on Pickbay", recipient.StoreName)
		content.Heading = "Welcome to Pickbay"
		content.Paragraphs[1] = fmt.Sprintf("%s is ready to set up. Choose a password, then sign in to the Pickbay app as a Retailer "+
			"to set your hours, add products and take your first order.", recipient.StoreName)
	}
	return content
}

func newResetContent(recipient db.GetAccountLinkRecipientRow, url string) mail.Content {
	return mail.Content{
		To:      recipient.Email,
		Subject: "Reset your Pickbay password",
		Heading: "Reset your password",
		Paragraphs: []string{
			fmt.Sprintf("Hi %s,", recipient.DisplayName),
			fmt.Sprintf("We got a request to reset your password for %s. Choosing a new one signs you out on every device.", recipient.StoreName),
		},
		Action:   &mail.Action{Label: "Choose a new password", URL: url},
		Footnote: "This link works once and expires in 1 hour. If you didn’t ask for it, ignore this email and your password stays the same.",
	}
}
