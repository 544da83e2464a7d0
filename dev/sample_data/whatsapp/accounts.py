"""Test numbers. Credentials derive from the number's id, so the stand-in has none to remember."""

from dataclasses import dataclass

PHONE_NUMBER_IDS = {
    "Casa Verde Plants": "100000000000001",
    "Norte Bikes": "100000000000002",
    "Estudio Sol": "100000000000003",
}
ACCESS_TOKEN_PREFIX = "dev-token-"


@dataclass(frozen=True)
class Account:
    phone_number_id: str

    @property
    def waba_id(self) -> str:
        return f"9{self.phone_number_id}"

    @property
    def access_token(self) -> str:
        return f"{ACCESS_TOKEN_PREFIX}{self.phone_number_id}"

    @property
    def app_secret(self) -> str:
        return f"dev-secret-{self.phone_number_id}"

    @property
    def wa_id(self) -> str:
        return f"52555550{self.phone_number_id[-4:]:0>4}"

    @property
    def profile(self) -> dict[str, str]:
        names = {number_id: name for name, number_id in PHONE_NUMBER_IDS.items()}
        return {
            "display_phone_number": f"+52 55 5550 {self.wa_id[-4:]}",
            "verified_name": names.get(self.phone_number_id, "Test business"),
            "quality_rating": "GREEN",
        }
