package apptest

import (
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"
)

var resetLinkPattern = regexp.MustCompile(`https://kinbell\.example(/reset-password\?token=\w+)`)

// RequestResetLink returns the path and query of the link that is mailed to email.
func (s *Server) RequestResetLink(email string) string {
	s.t.Helper()
	s.Request(http.MethodPost, "/auth/reset", JSON{"email": email}, nil).RequireSuccess()
	mails := s.ListMails()
	require.NotEmpty(s.t, mails)
	lastMail := mails[len(mails)-1]
	require.Equal(s.t, email, lastMail.To)
	match := resetLinkPattern.FindStringSubmatch(lastMail.Text)
	require.NotNil(s.t, match, lastMail.Text)
	return match[1]
}
