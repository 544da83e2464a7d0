"""Recognizes requests for a person, and complaints, in English, Spanish and Portuguese.

Patterns match the output of normalize_text: lower case, no accents, and "don't" as "don t".
"""

import re

from baton.assistant.text import normalize_text
from baton.conversations.choices import HandoffReason

FEW_WORDS = r"(?:\w+ ){0,3}"
STAFF = (
    r"(?:humans?|agents?|operator|representative|manager|supervisor[a]?|executive"
    r"|human[oa]|agente|asesora?|operadora?|representante|gerente|encargad[oa]|ejecutiv[oa]"
    r"|atendente|vendedora?)"
)
ANYONE = (
    rf"(?:{STAFF}|person|people|(?:some|any) ?(?:one|body)|staff|team|owner|support|advis[eo]r"
    r"|customer (?:care|service)|persona|alguien|duen[oa]|pessoa|alguem|don[oa]|responsavel)"
)

PERSON_REQUEST_PATTERNS = [
    rf"^(?:\w+ )?(?:{STAFF}|customer (?:care|service))(?: please| pls| now| por favor)?$",
    r"^(?:a )?person(?: please)?$",
    rf"(?:talk|speak|chat)(?:t?ing)? {FEW_WORDS}(?:to|with) {FEW_WORDS}{ANYONE}",
    rf"(?:connect|transfer|put me|get me|pass me) {FEW_WORDS}{ANYONE}",
    rf"(?:want|need|like|quiero|necesito|quero|preciso de) (?:an? |the |una? |uma? ){STAFF}",
    r"(?:want|need) a person|(?:real|live|actual|human) (?:person|human|agent|being|support)",
    r"call me back|(?:please|you|someone) call me|(?:to|with|want) a (?:bot|robot|machine)",
    rf"(?:hablar|chatear|comunic\w+|pas[ae]\w*|contact\w+) {FEW_WORDS}con {FEW_WORDS}{ANYONE}",
    rf"(?:atienda|atender|atenda) {FEW_WORDS}{ANYONE}",
    rf"(?:falar|falo|conversar) {FEW_WORDS}com {FEW_WORDS}{ANYONE}",
    rf"(?:pass[ae]r?|transf[ei]r\w*) (?:para|pra|pro) {FEW_WORDS}{ANYONE}",
    rf"(?:cham[ae]r?|quero|quiero) (?:uma? |[oa] )?{STAFF}",
    r"(?:persona|pessoa) (?:real|de verdade?)|(?:atencion|atendimento) human[oa]|ser humano",
]

COMPLAINT_PATTERNS = [
    r"complain\w*|unacceptable|ridiculous|outrageous|disgusting|pathetic|useless|worst",
    r"terrible|horrible|awful|furious|angry|upset|unhappy|disappoint\w+|frustrat\w+|fed up",
    r"scam\w*|fraud[e]?|cheat(?:ed|ing|ers?)|rip(?:ped)? ?(?:me )?off|lawyer|sue you|legal action",
    r"not (?:happy|satisfied|acceptable)|(?:bad|poor) (?:\w+ )?(?:service|quality|experience)",
    rf"(?:arrived|came|received|got) {FEW_WORDS}(?:broken|damaged|cracked|defective|dead|wrong)",
    r"sent (?:me )?the wrong|never (?:arrived|came|received)|charged (?:me )?twice|my money back",
    r"quej(?:a|as|o|ar|arme)|reclam\w+|inaceptable|pesim[oa]|estafa\w*|verguenza|abogad[oa]",
    r"(?:enojad|enfadad|furios|indignad|decepcionad|insatisfech|hart)[oa]|(?:estoy|muy) molest[oa]",
    r"mal servicio|mala (?:atencion|calidad)|nunca (?:me )?llego|cobraron (?:dos veces|doble)",
    rf"(?:llego|llegaron|vino|recibi) {FEW_WORDS}(?:rot|danad|defectuos|equivocad)[oa]s?",
    r"queixa|inaceitavel|pessim[oa]|horrivel|absurdo|golpe|vergonha|descaso|procon|advogad[oa]",
    r"(?:insatisfeit|revoltad|chatead|irritadissim)[oa]|mau atendimento|falta de respei?to",
    rf"(?:chegou|chegaram|veio|recebi) {FEW_WORDS}(?:(?:quebrad|danificad|errad)[oa]s?|defeito)",
    r"nunca chegou|cobra\w+ duas vezes|meu dinheiro de volta",
]

PATTERN_BY_REASON = {
    reason: re.compile(rf"\b(?:{'|'.join(patterns)})\b")
    for reason, patterns in [
        (HandoffReason.PERSON_REQUESTED, PERSON_REQUEST_PATTERNS),
        (HandoffReason.COMPLAINT, COMPLAINT_PATTERNS),
    ]
}


def detect_handoff_reason(text: str) -> HandoffReason | None:
    """`text` has a line per message. A phrase may fill one message, or span several."""
    lines = [normalize_text(line) for line in text.splitlines()]
    for reason, pattern in PATTERN_BY_REASON.items():
        if any(map(pattern.search, [*lines, " ".join(filter(None, lines))])):
            return reason
    return None
