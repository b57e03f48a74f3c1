package fake

import "fmt"

// CreateIMEI returns a distinct IMEI with a valid Luhn check digit for each serialNumber below 10^12.
func CreateIMEI(serialNumber int) string {
	digits := fmt.Sprintf("35%012d", serialNumber)
	sum := 0
	for index, character := range digits {
		digit := int(character-'0') * (1 + index%2)
		sum += digit/10 + digit%10
	}
	return fmt.Sprintf("%s%d", digits, (10-sum%10)%10)
}
