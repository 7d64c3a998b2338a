from dataclasses import dataclass

# In minutes.
HOUR = 60
DAY = 24 * HOUR

# Stand for each test login in turn, and for the external party of an SMS thread.
ME = "me"
CUSTOMER = "customer"

PRICE_LIST = "Spring price list.csv"
ORDERS_CHART = "Weekly orders.png"


@dataclass(frozen=True)
class Line:
    minutes_ago: int
    sender: str
    body: str
    file_name: str | None = None


@dataclass(frozen=True)
class Script:
    """`subject` is a group's name, a colleague's username or an external number."""

    subject: str
    lines: tuple[Line, ...]
    unread_count: int = 0


GROUP_SCRIPTS = (
    Script(
        "Sales team",
        (
            Line(DAY + 95, "priya", "Bellweather Hotel signed for all four locations 🎉"),
            Line(DAY + 93, "leo", "That makes our quarter. Well done, everyone."),
            Line(DAY + 90, "maya", "I'll set up their account this afternoon."),
            Line(48, "daniel", "Orders by week since the new catalog went out", ORDERS_CHART),
            Line(46, "daniel", "Last week was our best so far."),
            Line(
                14, "sofia", "Here are the prices from March 1. Not for customers yet!", PRICE_LIST
            ),
        ),
        unread_count=1,
    ),
    Script(
        "Warehouse and dispatch",
        (
            Line(2 * DAY + 30, "liam", "Dock 2 is closed on Thursday morning for repairs."),
            Line(2 * DAY + 22, "maya", "Should I move the Juniper Freight pickup?"),
            Line(2 * DAY + 20, "liam", "Yes please, any time after 1."),
            Line(5 * HOUR, "keisha", "Both vans are loaded and on their way."),
        ),
    ),
)

CHAT_SCRIPTS = (
    Script(
        "amara",
        (
            Line(DAY + 10, ME, "Could you keep the small meeting room free tomorrow?"),
            Line(DAY + 8, "amara", "It's yours all day."),
            Line(6, "amara", "Your visitor is at the front desk."),
            Line(5, "amara", "Ruth Castellano. She left her mobile too: (617) 555-0118"),
        ),
        unread_count=2,
    ),
    Script(
        "daniel",
        (
            Line(3 * HOUR + 12, "daniel", "Do you have the Harbor Dental quote handy?"),
            Line(3 * HOUR + 9, ME, "It's at https://example.com/quotes/4821"),
            Line(3 * HOUR + 9, ME, "Delivery is included, installation isn't."),
            Line(3 * HOUR + 4, "daniel", "Perfect, thanks 👍"),
        ),
    ),
    Script(
        "carmen",
        (
            Line(4 * DAY, "carmen", "Expense reports are due on Friday."),
            Line(4 * DAY - 35, ME, "Mine is in. Tell me if a receipt is missing."),
        ),
    ),
)

SMS_SCRIPTS = (
    Script(
        "+12025550143",
        (
            Line(DAY + 200, ME, "Your order 4821 has shipped and arrives tomorrow by noon."),
            Line(DAY + 185, CUSTOMER, "Great, thank you!"),
            Line(32, CUSTOMER, "It just arrived. Can we add two more boxes of gloves next time?"),
        ),
        unread_count=1,
    ),
    Script(
        "+14155550132",
        (
            Line(3 * DAY, CUSTOMER, "Our driver is 20 minutes out. Which dock?"),
            Line(3 * DAY - 2, ME, "Dock 1, on the north side. Ask for Liam."),
        ),
    ),
)
