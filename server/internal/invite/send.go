package invite

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/invite/invitedb"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/randomcode"
	"kinbell.app/server/internal/ratelimit"
	"kinbell.app/server/internal/validation"
	"kinbell.app/server/internal/wearer"
)

const (
	// codeAlphabet omits the characters that look alike: 0 and O, and 1, I and L.
	codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	codeLength   = 8
)

var sendLimit = ratelimit.Rule{Name: "invites per user", Limit: 40, Window: 24 * time.Hour}

// Create creates an invite and mails it if its target is an email address.
func (s *Service) Create(ctx context.Context, userID, wearerID uuid.UUID, request api.CreateInviteRequest) (api.Invite, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Admin); err != nil {
		return api.Invite{}, err
	}
	inviter, err := invitedb.New(s.DB).GetInviter(ctx, userID)
	if err != nil {
		return api.Invite{}, fmt.Errorf("read inviter: %w", err)
	}
	target, channel, err := s.parseTarget(request.Target, validation.GetPhoneRegion(inviter.Phone))
	if err != nil {
		return api.Invite{}, err
	}
	code, err := randomcode.Generate(codeAlphabet, codeLength)
	if err != nil {
		return api.Invite{}, err
	}
	if err := s.Limiter.Count(ctx, sendLimit, userID.String()); err != nil {
		return api.Invite{}, err
	}
	var row invitedb.Invite
	err = s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := access.LockWearer(ctx, tx, userID, wearerID, access.Admin)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		row, err = invitedb.New(tx).InsertInvite(ctx, invitedb.InsertInviteParams{
			ID: uuid.New(), WearerID: wearerID, Code: code, Target: target, Channel: string(channel), Rights: circle.CreateRights(request.Rights),
			CreatedBy: userID, CreatedAt: now, ExpiresAt: now.Add(inviteLifetime),
		})
		if err != nil {
			return fmt.Errorf("insert invite: %w", err)
		}
		return s.sendInvite(ctx, tx, locked, row, inviter.Name)
	})
	return s.convertInvite(row), err
}

// Resend makes an invite valid for another 7 days, with userID as its creator. A revoked invite gets
// a new code, so that the revoked one stays invalid.
func (s *Service) Resend(ctx context.Context, userID, inviteID uuid.UUID) (api.Invite, error) {
	if err := s.Limiter.Count(ctx, sendLimit, userID.String()); err != nil {
		return api.Invite{}, err
	}
	var row invitedb.Invite
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, previous, err := lockUnacceptedInvite(ctx, tx, userID, inviteID)
		if err != nil {
			return err
		}
		queries, now := invitedb.New(tx), s.Clock.Now()
		renewal := invitedb.RenewInviteParams{ID: inviteID, Code: previous.Code, CreatedBy: userID, CreatedAt: now, ExpiresAt: now.Add(inviteLifetime)}
		if s.getStatus(previous) == api.InviteStatusRevoked {
			if renewal.Code, err = randomcode.Generate(codeAlphabet, codeLength); err != nil {
				return err
			}
		}
		if row, err = queries.RenewInvite(ctx, renewal); err != nil {
			return fmt.Errorf("renew invite: %w", err)
		}
		inviter, err := queries.GetInviter(ctx, userID)
		if err != nil {
			return fmt.Errorf("read inviter: %w", err)
		}
		if err := outbox.Cancel(ctx, tx, inviteID, mail.TypeInvite); err != nil {
			return err
		}
		return s.sendInvite(ctx, tx, locked, row, inviter.Name)
	})
	return s.convertInvite(row), err
}

func (s *Service) parseTarget(text, phoneRegion string) (string, api.InviteChannel, error) {
	if strings.Contains(text, "@") {
		if email := strings.ToLower(text); s.Validator.IsEmail(email) {
			return email, api.InviteChannelEmail, nil
		}
	} else if phone, ok := validation.ParsePhone(text, phoneRegion); ok {
		return phone, api.InviteChannelPhone, nil
	}
	return "", "", apperror.NewInvalidField("target", "must be an email address or a valid phone number")
}

// sendInvite fails if the target could not join. The app delivers the code of a phone invite.
func (s *Service) sendInvite(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, row invitedb.Invite, inviterName string) error {
	members, err := access.ListMembers(ctx, tx, locked.ID, access.Member)
	if err != nil {
		return err
	}
	for _, member := range members {
		if member.Email == row.Target {
			return apperror.New(api.ErrorCodeAlreadyMember, "target is the email address of a member")
		}
	}
	if err := circle.RequireCapacity(len(members)); err != nil {
		return err
	}
	if api.InviteChannel(row.Channel) == api.InviteChannelEmail {
		if err := s.Mails.Enqueue(ctx, tx, mail.TypeInvite, row.ID, createMail(row, inviterName, locked.Name)); err != nil {
			return err
		}
	}
	return circle.PublishUpdate(ctx, tx, locked.ID)
}

const mailTemplate = `%[1]s invited you to join %[2]s's Care Circle on Kinbell.

%[2]s wears a medical alert watch. The Care Circle is the group of people who look out for %[2]s and are told when the help button is pressed.

To join, install Kinbell on your phone, create an account and enter this code:

    %[3]s

If Kinbell is already on this phone, you can open this link instead:

    kinbell://join/%[4]s

The code works once and expires in 7 days. If you don't know %[1]s, you can ignore this email.
`

func createMail(row invitedb.Invite, inviterName, wearerName string) mail.Message {
	firstName := wearer.GetFirstName(wearerName)
	groupedCode := row.Code[:codeLength/2] + "-" + row.Code[codeLength/2:]
	return mail.Message{
		To:      row.Target,
		Subject: fmt.Sprintf("%s invited you to %s's Care Circle", inviterName, firstName),
		Text:    fmt.Sprintf(mailTemplate, inviterName, firstName, groupedCode, row.Code),
	}
}
