from dataclasses import dataclass

from deskline.directory.models import ManualStatus, Role

TEST_PASSWORD = "deskline-demo"
FIRST_EXTENSION = 101


@dataclass(frozen=True)
class Person:
    username: str
    name: str
    role: Role = Role.EMPLOYEE
    status: ManualStatus = ManualStatus.AVAILABLE
    note: str | None = None


# People whom a developer signs in as.
TEST_LOGINS = (
    Person("maya", "Maya Okafor"),
    Person("leo", "Leo Brandt"),
    Person("priya", "Priya Raman", Role.SUPERVISOR),
)

# People whose simulated phones answer calls.
SIMULATED_COLLEAGUES = (
    Person("amara", "Amara Diallo", note="At the front desk"),
    Person("ben", "Ben Whitaker"),
    Person("carmen", "Carmen Núñez", status=ManualStatus.BUSY, note="Month-end close"),
    Person("daniel", "Daniel Cho"),
    Person("elena", "Elena Petrova", note="Working from home"),
    Person("farid", "Farid Haddad"),
    Person("grace", "Grace Lindqvist", Role.SUPERVISOR),
    Person("hiro", "Hiro Tanaka", status=ManualStatus.DND, note="Presenting until 3"),
    Person("isabel", "Isabel Moreira"),
    Person("jonah", "Jonah Feldman", status=ManualStatus.BUSY, note="With a customer"),
    Person("keisha", "Keisha Thompson"),
    Person("liam", "Liam O'Connor", note="In the warehouse"),
    Person("mei", "Mei Lin Zhang"),
    Person("noor", "Noor Rahman"),
    Person("oscar", "Óscar Delgado"),
    Person("paige", "Paige Sullivan", status=ManualStatus.DND, note="Interviewing"),
    Person("rohan", "Rohan Mehta"),
    Person("sofia", "Sofia Marchetti"),
    Person("tomas", "Tomáš Novák"),
)

# People with no phone signed in, whose calls go to voicemail.
OFFLINE_COLLEAGUES = (
    Person("vera", "Vera Kowalski", note="On leave until Monday"),
    Person("wes", "Wes Abernathy"),
    Person("zoe", "Zoë Laurent", note="At the Chicago trade show"),
)

PEOPLE = TEST_LOGINS + SIMULATED_COLLEAGUES + OFFLINE_COLLEAGUES

MAIN_NUMBER = "+12025550100"
SALES_NUMBER = "+12025550110"
SUPPORT_NUMBER = "+12025550120"

# Customers and suppliers, with the caller name that their carrier sends.
EXTERNAL_CONTACTS: dict[str, str | None] = {
    "+12025550143": "Harbor Dental",
    "+14155550132": "Juniper Freight",
    "+16175550118": "Ruth Castellano",
    "+13035550167": None,
    "+12125550154": "Bellweather Hotel",
    "+15035550171": None,
}
